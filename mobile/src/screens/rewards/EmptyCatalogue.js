import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';

export default function EmptyCatalogue() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="gift-outline"
      title={t('rewards.emptyTitle')}
      message={t('rewards.emptyMessage')}
    />
  );
}
