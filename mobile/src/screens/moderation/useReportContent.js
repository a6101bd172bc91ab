import { useTranslation } from 'react-i18next';

import { REPORT_REASON_ICONS } from './reportReasons';
import { sendReport } from '../../api/moderation';
import useAction from '../../hooks/useAction';
import { chooseAction, showToast } from '../../stores/overlays';

/**
 * Returns report({ targetType, targetId }), which asks for a reason, sends the report and shows
 * the outcome. `targetType` is "post", "comment", "review" or "club".
 */
export default function useReportContent() {
  const { t } = useTranslation();
  const reportContent = useAction(async ({ targetType, targetId }) => {
    const reason = await chooseAction({
      title: t('moderation.report.title'),
      message: t('moderation.report.message'),
      actions: Object.entries(REPORT_REASON_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`moderation.reasons.${value}`),
      })),
    });
    if (!reason) return;
    await sendReport({ targetType, targetId, reason });
    showToast(t('moderation.report.sent'));
  });
  return reportContent.run;
}
