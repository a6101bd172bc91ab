import { useTranslation } from 'react-i18next';

import { useApproveMember, useClubMembers, useRemoveMember } from '../../api/clubs';
import Card from '../../components/Card';
import { formatCity } from '../../components/CityPicker';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { confirmAction, showToast } from '../../stores/overlays';
import { joinDetails } from '../../utils/bikes';
import CommunityList from '../community/CommunityList';
import formatAge from '../community/formatAge';
import RiderAvatar from '../community/RiderAvatar';
import DecisionButtons from '../moderation/DecisionButtons';

export default function ApplicantsTab({ club }) {
  const { t } = useTranslation();
  return (
    <CommunityList
      query={useClubMembers(club.id, 'pending')}
      skeletonHeights={[138, 138]}
      empty={
        <EmptyState
          icon="account-check-outline"
          title={t('clubs.members.noApplicantsTitle')}
          message={t('clubs.members.noApplicantsMessage')}
        />
      }
      // The key stops a recycled row from inheriting the pending state of another applicant.
      renderItem={({ item }) => <ApplicantCard key={item.id} club={club} applicant={item} />}
    />
  );
}

function ApplicantCard({ club, applicant }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const approveMember = useApproveMember(club.id);
  const removeMember = useRemoveMember(club.id);
  const { name } = applicant;

  const approveApplicant = useAction(async () => {
    await approveMember.mutateAsync(applicant.id);
    haptics.playSuccess();
    showToast(t('clubs.members.approved', { name }));
  });

  const confirmDecline = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('clubs.members.declineTitle', { name }),
      message: t('clubs.members.declineMessage'),
      confirmLabel: t('moderation.decision.reject'),
      isDestructive: true,
    });
    if (isConfirmed) await removeMember.mutateAsync(applicant.id);
  });

  return (
    <Card>
      <ListRow
        leading={<RiderAvatar rider={applicant} />}
        title={name}
        subtitle={joinDetails(formatCity(applicant.city), formatAge(applicant.joinedAt))}
      />
      <DecisionButtons
        name={name}
        isApproving={approveApplicant.isRunning}
        isRejecting={removeMember.isPending}
        onApprove={approveApplicant.run}
        onReject={confirmDecline.run}
      />
    </Card>
  );
}
