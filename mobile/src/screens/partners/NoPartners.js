import { useTranslation } from 'react-i18next';

import ApplicationCard from './ApplicationCard';
import { SearchCityPicker } from './OriginPicker';
import EmptyState from '../../components/EmptyState';
import Stack from '../../components/Stack';

/** The empty state of a partner list without filters. */
export default function NoPartners({ search, title }) {
  const { t } = useTranslation();
  return (
    <Stack>
      <SearchCityPicker search={search}>
        {(openPicker) => (
          <EmptyState
            icon="map-marker-question-outline"
            title={title}
            message={t('partners.emptyMessage')}
            action={{ label: t('partners.otherCity'), icon: 'magnify', onPress: openPicker }}
          />
        )}
      </SearchCityPicker>
      <ApplicationCard />
    </Stack>
  );
}
