import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useModeratedPartners } from '../../api/operator';
import Card from '../../components/Card';
import ChipBar from '../../components/ChipBar';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchInput from '../../components/SearchInput';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import { convertToCalendarDate, formatDate } from '../../utils/dates';
import { CATEGORY_ICONS, formatPartnerCity } from '../../utils/partners';

const STATUSES = ['pending', 'approved', 'suspended', 'rejected'];

export default function OperatorPartnersScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('pending');
  const [searchText, setSearchText] = useState('');
  const queryText = useDebouncedValue(searchText.trim());
  const query = useModeratedPartners(status, queryText);

  function renderPartner({ item: partner }) {
    const date = formatDate(convertToCalendarDate(new Date(partner.statusChangedAt)));
    return (
      <Card onPress={() => navigation.navigate('OperatorPartner', { partnerId: partner.id })}>
        <ListRow
          icon={CATEGORY_ICONS[partner.category]}
          title={partner.name}
          subtitle={`${formatPartnerCity(partner)} · ${date}`}
          trailing={<Icon name="chevron-right" tone="neutral" />}
        />
      </Card>
    );
  }

  return (
    <Screen
      isScrollable={false}
      title={t('operator.tiles.partners.title')}
      toolbar={
        <>
          <SearchInput label={t('operator.search')} value={searchText} onChange={setSearchText} />
          <ChipBar
            label={t('operator.status')}
            options={STATUSES.map((value) => ({ value, label: t(`operator.filters.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
    >
      <QueryList
        query={query}
        renderItem={renderPartner}
        empty={
          <EmptyState
            icon={queryText ? 'magnify-close' : 'check-all'}
            title={t(queryText ? 'common.noResults' : `operator.empty.${status}`)}
            message={t(queryText ? 'common.noResultsHint' : 'operator.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
