import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';

export default function RedemptionStatus({ usedAt }) {
  const { t } = useTranslation();
  return usedAt ? (
    <Badge icon="check" label={t('rewards.used')} />
  ) : (
    <Badge tone="success" label={t('rewards.available')} />
  );
}
