import { useTranslation } from 'react-i18next';

import ReportCard from './ReportCard';
import { useOpenReports } from '../../api/moderation';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';

export default function ReportsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      title={t('moderation.queue.title')}
      subtitle={t('moderation.oldestFirst')}
    >
      <QueryList
        query={useOpenReports()}
        skeletonHeights={[260, 260]}
        empty={
          <EmptyState
            icon="flag-checkered"
            title={t('moderation.queue.emptyTitle')}
            message={t('moderation.queue.emptyMessage')}
          />
        }
        renderItem={({ item }) => <ReportCard key={item.id} report={item} />}
      />
    </Screen>
  );
}
