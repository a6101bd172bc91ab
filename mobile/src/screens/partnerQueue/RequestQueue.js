import { useTranslation } from 'react-i18next';

import QueueCard from './QueueCard';
import { useQueueRequests } from '../../api/partnerQueue';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';

/** The unanswered requests of every date. */
export default function RequestQueue({ header, today }) {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useQueueRequests()}
      header={header}
      skeletonHeights={[156, 156]}
      empty={
        <EmptyState
          icon="check-all"
          title={t('partnerQueue.emptyRequestsTitle')}
          message={t('partnerQueue.emptyRequestsMessage')}
        />
      }
      renderItem={({ item }) => <QueueCard booking={item} today={today} />}
    />
  );
}
