import { useTranslation } from 'react-i18next';

import RideCard from './RideCard';
import { useClub } from '../../api/clubs';
import { useClubRides } from '../../api/rides';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import CommunityList from '../community/CommunityList';

/** Params: `clubId`. */
export default function RidesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const club = useClub(clubId).data;

  return (
    <Screen
      isScrollable={false}
      title={t('rides.title')}
      subtitle={club?.name}
      footer={
        club?.isAdmin && (
          <Button
            icon="calendar-plus"
            label={t('rides.new')}
            onPress={() => navigation.navigate('RideForm', { clubId })}
          />
        )
      }
    >
      <CommunityList
        query={useClubRides(clubId)}
        skeletonHeights={[130, 130]}
        empty={
          <EmptyState
            icon="road-variant"
            title={t('rides.emptyTitle')}
            message={t(club?.isAdmin ? 'rides.emptyForAdmin' : 'rides.emptyForMember')}
          />
        }
        renderItem={({ item }) => <RideCard ride={item} />}
      />
    </Screen>
  );
}
