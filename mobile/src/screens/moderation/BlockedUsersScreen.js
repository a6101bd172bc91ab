import { useTranslation } from 'react-i18next';

import { useBlockedUsers, useUnblockUser } from '../../api/moderation';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import { showToast } from '../../stores/overlays';
import RiderAvatar from '../community/RiderAvatar';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} title={t('moderation.block.listTitle')}>
      <QueryList
        query={useBlockedUsers()}
        skeletonHeights={[78, 78]}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('moderation.block.emptyTitle')}
            message={t('moderation.block.emptyMessage')}
          />
        }
        renderItem={({ item }) => <BlockedUserCard key={item.id} rider={item} />}
      />
    </Screen>
  );
}

function BlockedUserCard({ rider }) {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser(rider.id);
  const unblockRider = useAction(async () => {
    await unblockUser.mutateAsync();
    showToast(t('moderation.block.undone', { name: rider.name }));
  });
  return (
    <Card>
      <ListRow
        leading={<RiderAvatar rider={rider} />}
        title={rider.name}
        trailing={
          <Button
            isCompact
            variant="outline"
            label={t('moderation.block.undo')}
            aria-label={t('moderation.block.undoNamed', { name: rider.name })}
            isLoading={unblockRider.isRunning}
            onPress={unblockRider.run}
          />
        }
      />
    </Card>
  );
}
