import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SearchCityPicker } from './OriginPicker';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Stack from '../../components/Stack';

/** The empty state of a partner list without filters. */
export default function NoPartners({ search, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <Card onPress={() => navigation.navigate('PartnerApplication')}>
        <ListRow
          icon="store-plus-outline"
          title={t('partners.applyTitle')}
          subtitle={t('partners.applyMessage')}
        />
      </Card>
    </Stack>
  );
}
