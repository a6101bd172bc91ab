import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ClubCard from './ClubCard';
import MembershipBadge from './MembershipBadge';
import { useProfile } from '../../api/accounts';
import { useClubSearch } from '../../api/clubs';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ChipBar from '../../components/ChipBar';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SearchInput from '../../components/SearchInput';
import useDebouncedValue from '../../hooks/useDebouncedValue';

export default function ClubSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const [searchText, setSearchText] = useState('');
  const [cityCode, setCityCode] = useState(null);
  const clubs = useClubSearch(useDebouncedValue(searchText.trim()), cityCode);
  const cityOptions = [
    { value: null, label: t('clubs.search.allCities') },
    profile && { value: profile.cityCode, icon: 'map-marker-outline', label: profile.city },
  ].filter(Boolean);

  return (
    <Screen
      isScrollable={false}
      title={t('clubs.search.title')}
      toolbar={
        <SearchInput label={t('clubs.search.label')} value={searchText} onChange={setSearchText} />
      }
      footer={
        <Button
          icon="shield-plus-outline"
          label={t('clubs.request.start')}
          onPress={() => navigation.navigate('ClubRequestForm')}
        />
      }
    >
      <QueryList
        query={clubs}
        skeletonHeights={[170, 170, 170]}
        header={
          <ChipBar
            label={t('common.city')}
            options={cityOptions}
            value={cityCode}
            onChange={setCityCode}
          />
        }
        empty={
          <EmptyState
            icon="shield-search"
            title={t('clubs.search.emptyTitle')}
            message={t('clubs.search.emptyMessage')}
          />
        }
        renderItem={({ item: club }) => (
          <ClubCard
            club={club}
            onPress={() => navigation.navigate('ClubSpace', { clubId: club.id })}
          >
            <Row wraps gap="sm">
              <Badge
                icon="account-group-outline"
                label={t('clubs.members.count', { count: club.memberCount })}
              />
              <MembershipBadge club={club} />
            </Row>
          </ClubCard>
        )}
      />
    </Screen>
  );
}
