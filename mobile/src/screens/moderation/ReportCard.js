import { useTranslation } from 'react-i18next';

import { REPORT_REASON_ICONS } from './reportReasons';
import { useDecideReport } from '../../api/moderation';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import { confirmAction, showToast } from '../../stores/overlays';
import { createStyles, radii, spacing } from '../../theme';
import { joinDetails } from '../../utils/bikes';
import formatAge from '../community/formatAge';
import PostPhoto from '../community/PostPhoto';

const TARGET_ICONS = {
  post: 'post-outline',
  comment: 'comment-outline',
  review: 'star-outline',
  club: 'shield-star-outline',
};

export default function ReportCard({ report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { targetType, author, contentText, photo } = report;
  return (
    <Card>
      <ListRow
        icon={TARGET_ICONS[targetType]}
        title={t(`moderation.targets.${targetType}`, { name: author.name })}
        subtitle={joinDetails(
          t('moderation.queue.reportCount', { count: report.reportCount }),
          formatAge(report.createdAt),
        )}
      />
      <Row wraps gap="sm">
        {report.reasons.map((reason) => (
          <Badge
            key={reason}
            tone="danger"
            icon={REPORT_REASON_ICONS[reason]}
            label={t(`moderation.reasons.${reason}`)}
          />
        ))}
      </Row>
      {contentText !== '' && (
        <Stack style={styles.quotation}>
          <Text selectable>{contentText}</Text>
        </Stack>
      )}
      {photo && <PostPhoto photo={photo} author={author} />}
      <ReportActions report={report} />
    </Card>
  );
}

function ReportActions({ report }) {
  const { t } = useTranslation();
  const decideReport = useDecideReport(report.id);

  const confirmDecision = useAction(async (action) => {
    const isConfirmed = await confirmAction({
      title: t(`moderation.actions.${action}.title`, { name: report.author.name }),
      message: t(`moderation.actions.${action}.message`),
      confirmLabel: t(`moderation.actions.${action}.label`),
      isDestructive: action !== 'dismiss',
    });
    if (!isConfirmed) return;
    await decideReport.mutateAsync(action);
    showToast(t(`moderation.actions.${action}.done`));
  });

  const buildButtonProps = (action) => ({
    label: t(`moderation.actions.${action}.label`),
    isLoading: decideReport.isPending && decideReport.variables === action,
    isDisabled: decideReport.isPending,
    onPress: () => confirmDecision.run(action),
  });

  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Stack grows>
          <Button isCompact variant="outline" {...buildButtonProps('dismiss')} />
        </Stack>
        <Stack grows>
          <Button isCompact variant="strong" {...buildButtonProps('hide')} />
        </Stack>
      </Row>
      <Button isCompact variant="link" {...buildButtonProps('suspend')} />
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  quotation: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
}));
