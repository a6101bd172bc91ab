import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import SlowRequestNotice from './SlowRequestNotice';
import Stack from './Stack';
import { translateError } from '../i18n/translateError';

/**
 * Renders `children(data)` when `query` has data, even stale, and otherwise its loading or error
 * state. Null data and a 404 mean that the record no longer exists.
 */
export default function QueryView({ query, skeletonHeights, children }) {
  const { t } = useTranslation();

  if (query.data === null || query.error?.code === 'not_found') {
    return <EmptyState icon="magnify-close" tone="neutral" title={t('errors.not_found')} />;
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isFetching || !query.isError) {
    return (
      <Stack>
        <SlowRequestNotice hasSpinner />
        <Skeleton heights={skeletonHeights} />
      </Stack>
    );
  }
  return (
    <EmptyState
      icon={query.error.code === 'network' ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={translateError(query.error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
}
