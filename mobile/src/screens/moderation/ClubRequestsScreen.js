import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DecisionButtons from './DecisionButtons';
import { useApproveClub, usePendingClubRequests } from '../../api/moderation';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { showToast } from '../../stores/overlays';
import ClubCard from '../clubs/ClubCard';
import formatAge from '../community/formatAge';

export default function ClubRequestsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      title={t('moderation.requests.title')}
      subtitle={t('moderation.oldestFirst')}
    >
      <QueryList
        query={usePendingClubRequests()}
        skeletonHeights={[230, 230]}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title={t('moderation.requests.emptyTitle')}
            message={t('moderation.requests.emptyMessage')}
          />
        }
        renderItem={({ item }) => <RequestCard key={item.id} club={item} />}
      />
    </Screen>
  );
}

function RequestCard({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const approveClub = useApproveClub(club.id);
  const approveRequest = useAction(async () => {
    await approveClub.mutateAsync();
    haptics.playSuccess();
    showToast(t('moderation.requests.approved', { clubName: club.name }));
  });
  return (
    <ClubCard club={club}>
      <Text variant="caption" tone="neutral">
        {t('moderation.requests.requestedBy', {
          name: club.requester.name,
          age: formatAge(club.createdAt),
        })}
      </Text>
      <DecisionButtons
        name={club.name}
        isApproving={approveRequest.isRunning}
        onApprove={approveRequest.run}
        onReject={() =>
          navigation.navigate('ClubRejection', { clubId: club.id, clubName: club.name })
        }
      />
    </ClubCard>
  );
}
