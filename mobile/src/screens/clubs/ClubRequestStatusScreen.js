import { useTranslation } from 'react-i18next';

import ClubCard from './ClubCard';
import { useDeleteClubRequest, useOwnClubRequest } from '../../api/clubs';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import { confirmAction, showToast } from '../../stores/overlays';
import formatAge from '../community/formatAge';
import useLiveCommunity from '../community/useLiveCommunity';

export default function ClubRequestStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const requestQuery = useOwnClubRequest();
  const deleteRequest = useDeleteClubRequest();
  const request = requestQuery.data?.request;
  useLiveCommunity();

  const confirmWithdrawal = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('clubs.request.withdrawTitle'),
      message: t('clubs.request.withdrawMessage'),
      confirmLabel: t('clubs.request.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRequest.mutateAsync();
    navigation.goBack();
    showToast(t('clubs.request.withdrawn'));
  });

  const footer = request && (
    <>
      {request.status === 'rejected' && (
        <Button
          label={t('clubs.request.resubmit')}
          onPress={() => navigation.replace('ClubRequestForm')}
        />
      )}
      <Button
        variant="outline"
        label={t('clubs.request.withdraw')}
        isLoading={deleteRequest.isPending}
        onPress={confirmWithdrawal.run}
      />
    </>
  );

  return (
    <Screen title={t('clubs.request.title')} footer={footer} onRefresh={requestQuery.refetch}>
      <QueryView query={requestQuery} skeletonHeights={[220, 150]}>
        {() =>
          request ? (
            <RequestStatus request={request} />
          ) : (
            <EmptyState
              icon="shield-check-outline"
              title={t('clubs.request.noneTitle')}
              message={t('clubs.request.noneMessage')}
              action={{
                label: t('clubs.request.viewOwnClubs'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Community' }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function RequestStatus({ request }) {
  const { t } = useTranslation();
  return (
    <>
      {request.status === 'rejected' ? (
        <EmptyState
          icon="close-circle-outline"
          tone="danger"
          title={t('clubs.request.rejected')}
          message={request.rejectionReason}
        />
      ) : (
        <EmptyState
          icon="clock-outline"
          title={t('clubs.request.pending')}
          message={t('clubs.request.pendingMessage')}
        />
      )}
      <ClubCard club={request}>
        <Text variant="caption" tone="neutral">
          {t('clubs.request.sentAt', { age: formatAge(request.createdAt) })}
        </Text>
      </ClubCard>
    </>
  );
}
