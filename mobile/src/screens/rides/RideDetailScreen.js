import { useTranslation } from 'react-i18next';

import RideMenuButton from './RideMenuButton';
import RideOverview from './RideOverview';
import { hasRideStarted } from './rideTimes';
import { useRide, useRideAttendees, useSetAttendance } from '../../api/rides';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { useSession } from '../../stores/session';
import CommunityList from '../community/CommunityList';
import RiderAvatar from '../community/RiderAvatar';
import ReminderNotice from '../reminders/ReminderNotice';

/** Params: `rideId`. */
export default function RideDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader query={useRide(route.params.rideId)} title={t('rides.ride')}>
      {(ride) => <RideDetail ride={ride} />}
    </RecordLoader>
  );
}

function RideDetail({ ride }) {
  const { t } = useTranslation();
  const isUpcoming = !hasRideStarted(ride);
  const header = (
    <Stack>
      {!isUpcoming && <Banner tone="neutral" icon="flag-checkered" message={t('rides.started')} />}
      <RideOverview ride={ride} />
      {isUpcoming && ride.isAttending && <ReminderNotice />}
      <SectionHeading
        title={t('rides.attendees')}
        trailing={
          <Text tone="neutral">{t('rides.attendeeCount', { count: ride.attendeeCount })}</Text>
        }
      />
    </Stack>
  );

  return (
    <Screen
      isScrollable={false}
      title={t('rides.ride')}
      subtitle={ride.clubName}
      actions={isUpcoming && ride.canEdit && <RideMenuButton ride={ride} />}
      footer={isUpcoming && <AttendanceButton ride={ride} />}
    >
      <CommunityList
        query={useRideAttendees(ride.id)}
        header={header}
        skeletonHeights={[48, 48]}
        empty={<Text tone="neutral">{t('rides.noAttendees')}</Text>}
        renderItem={({ item }) => <AttendeeRow rider={item} />}
      />
    </Screen>
  );
}

function AttendeeRow({ rider }) {
  const { t } = useTranslation();
  const isViewer = useSession((session) => session.userId === rider.id);
  return (
    <ListRow
      leading={<RiderAvatar rider={rider} />}
      title={isViewer ? t('clubs.members.you', { name: rider.name }) : rider.name}
    />
  );
}

function AttendanceButton({ ride }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const setAttendance = useSetAttendance(ride.id);
  const toggleAttendance = useAction(async () => {
    await setAttendance.mutateAsync(!ride.isAttending);
    haptics.playSuccess();
  });
  return (
    <Button
      variant={ride.isAttending ? 'outline' : 'primary'}
      icon={ride.isAttending ? undefined : 'check'}
      label={t(ride.isAttending ? 'rides.withdraw' : 'rides.attend')}
      isLoading={toggleAttendance.isRunning}
      onPress={toggleAttendance.run}
    />
  );
}
