import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ApplicationCard from './ApplicationCard';
import NoPartners from './NoPartners';
import { OriginBanner, OriginButton } from './OriginPicker';
import PartnerCard from './PartnerCard';
import PartnerMap from './PartnerMap';
import usePartnerSearch from './usePartnerSearch';
import ChipBar from '../../components/ChipBar';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchInput from '../../components/SearchInput';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { spacing } from '../../theme';
import { CATEGORY_ICONS, PARTNER_CATEGORIES } from '../../utils/partners';

export default function WorkshopsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState();
  const [selectedId, setSelectedId] = useState(null);
  const queryText = useDebouncedValue(searchText.trim());
  const search = usePartnerSearch({ query: queryText, category });
  const partners = search.query.data && moveToFront(search.query.data, selectedId);
  const categoryOptions = PARTNER_CATEGORIES.map((value) => ({
    value,
    icon: CATEGORY_ICONS[value],
    label: t(`partners.categories.${value}`),
  }));

  function clearFilters() {
    setSearchText('');
    setCategory(undefined);
  }

  function summarizeServices(partner) {
    const types = [...new Set(partner.services.flatMap((service) => service.maintenanceTypes))];
    if (types.length === 0) {
      return partner.services[0]?.name ?? t(`partners.categories.${partner.category}`);
    }
    const [first, second] = types.map((type) => t(`maintenance.types.${type}`));
    return second ? `${first}, ${second.toLowerCase()}` : first;
  }

  const header = (
    <>
      <SearchInput label={t('partners.search')} value={searchText} onChange={setSearchText} />
      <ChipBar
        label={t('partners.category')}
        options={[{ value: undefined, label: t('partners.all') }, ...categoryOptions]}
        value={category}
        onChange={setCategory}
      />
      <OriginBanner search={search} />
      {partners?.length > 0 && !queryText && (
        <PartnerMap
          partners={search.query.data}
          selectedId={partners[0].id}
          userPosition={search.position}
          onMarkerPress={setSelectedId}
        />
      )}
    </>
  );
  const empty =
    queryText || category ? (
      <EmptyState
        icon="magnify-close"
        title={t('common.noResults')}
        message={t('partners.noMatches')}
        action={{ label: t('partners.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <NoPartners search={search} title={t('partners.emptyTitle')} />
    );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('partners.title')}
      subtitle={search.originLabel}
      actions={
        <>
          <OriginButton search={search} />
          <IconButton
            icon="history"
            label={t('partners.history')}
            onPress={() => navigation.navigate('History')}
          />
        </>
      }
    >
      <QueryList
        query={{ ...search.query, data: partners }}
        skeletonHeights={[200, 112, 112]}
        header={header}
        empty={empty}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={partners?.length > 0 ? <ApplicationCard /> : null}
        renderItem={({ item: partner }) => (
          <PartnerCard
            partner={partner}
            summary={summarizeServices(partner)}
            isSelected={partner.id === selectedId}
            onPress={() => navigation.navigate('PartnerDetail', { partnerId: partner.id })}
          />
        )}
      />
    </Screen>
  );
}

/** Puts the card of the tapped pin directly under the map. */
function moveToFront(partners, partnerId) {
  const isSelected = (partner) => partner.id === partnerId;
  return [...partners.filter(isSelected), ...partners.filter((partner) => !isSelected(partner))];
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
