import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AddDocumentButton from './AddDocumentButton';
import BikeMenuButton from './BikeMenuButton';
import DocumentsTab from './DocumentsTab';
import MaintenanceTab from './MaintenanceTab';
import OverviewTab from './OverviewTab';
import { useBike } from '../../api/bikes';
import Button from '../../components/Button';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useLatestKm } from '../../offline/queuedRecords';
import { formatModelYear, joinDetails } from '../../utils/bikes';
import { formatKm } from '../../utils/numbers';

const TABS = { overview: OverviewTab, maintenance: MaintenanceTab, documents: DocumentsTab };

/** Params: `bikeId`, and optionally the first `tab`. */
export default function BikeDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bikeId, tab: firstTab = 'overview' } = route.params;
  const bikeQuery = useBike(bikeId);
  const { currentKm } = useLatestKm({ ...bikeQuery.data, id: bikeId });
  const [tab, setTab] = useState(firstTab);
  const Tab = TABS[tab];
  const tabOptions = Object.keys(TABS).map((value) => ({ value, label: t(`bike.tabs.${value}`) }));

  return (
    <RecordLoader query={bikeQuery} title={t('bike.title')}>
      {(bike) => (
        <Screen
          title={bike.model}
          subtitle={joinDetails(bike.brand, formatModelYear(bike.year), formatKm(currentKm))}
          actions={<BikeMenuButton bike={bike} />}
          toolbar={<SegmentedControl options={tabOptions} value={tab} onChange={setTab} />}
          isScrollable={tab === 'overview'}
          footer={
            tab === 'documents' ? (
              <AddDocumentButton bikeId={bikeId} />
            ) : (
              <Button
                icon="plus"
                label={t('maintenance.log')}
                onPress={() => navigation.navigate('EntryForm', { bikeId })}
              />
            )
          }
          onRefresh={bikeQuery.refetch}
        >
          <Tab bike={bike} />
        </Screen>
      )}
    </RecordLoader>
  );
}
