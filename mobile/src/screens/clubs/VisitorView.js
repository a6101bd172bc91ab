import { useTranslation } from 'react-i18next';

import ClubHero from './ClubHero';
import ClubMenuButton from './ClubMenuButton';
import { useJoinClub, useLeaveClub } from '../../api/clubs';
import Button from '../../components/Button';
import { formatCity } from '../../components/CityPicker';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';

/** A club as seen by a rider who is not a member. */
export default function VisitorView({ club, onRefresh }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const joinClub = useJoinClub(club.id);
  const leaveClub = useLeaveClub(club.id);
  const isPending = club.membership === 'pending';

  const toggleRequest = useAction(async () => {
    await (isPending ? leaveClub : joinClub).mutateAsync();
    haptics.playSuccess();
  });

  return (
    <Screen
      title={club.name}
      subtitle={formatCity(club.city)}
      actions={<ClubMenuButton club={club} />}
      footer={
        <Button
          variant={isPending ? 'outline' : 'primary'}
          label={t(isPending ? 'clubs.space.cancelJoin' : 'clubs.space.join')}
          isLoading={toggleRequest.isRunning}
          onPress={toggleRequest.run}
        />
      }
      onRefresh={onRefresh}
    >
      <ClubHero club={club} />
      <EmptyState
        icon={isPending ? 'clock-outline' : 'lock-outline'}
        title={t(isPending ? 'clubs.space.awaitingApproval' : 'clubs.space.lockedTitle')}
        message={t(isPending ? 'clubs.space.awaitingMessage' : 'clubs.space.lockedMessage')}
      />
    </Screen>
  );
}
