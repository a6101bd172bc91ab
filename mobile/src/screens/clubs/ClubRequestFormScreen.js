import { useTranslation } from 'react-i18next';

import ClubForm from './ClubForm';
import { useProfile } from '../../api/accounts';
import { useOwnClubRequest, useRequestClub } from '../../api/clubs';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useAdapters from '../../hooks/useAdapters';
import useRecordId from '../../hooks/useRecordId';

/** Starts from the rider's rejected request, if there is one. */
export default function ClubRequestFormScreen({ navigation }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const profile = useProfile().data;
  const requestQuery = useOwnClubRequest();
  const requestClub = useRequestClub();
  const newClubId = useRecordId();
  const title = t('clubs.request.start');
  const ownCity = profile && { code: profile.cityCode, name: profile.city, state: profile.state };
  const showStatus = () => navigation.replace('ClubRequestStatus');

  async function submitRequest(values) {
    const { request } = requestQuery.data;
    const id = request?.status === 'rejected' ? request.id : newClubId;
    await requestClub.mutateAsync({ ...values, id });
    haptics.playSuccess();
    showStatus();
  }

  return (
    <RecordLoader query={requestQuery} title={title}>
      {({ request }) =>
        // Once it is submitted, the form stays until it navigates or shows its error.
        request?.status === 'requested' && requestClub.isIdle ? (
          <Screen title={title}>
            <EmptyState
              icon="clock-outline"
              title={t('clubs.request.blockedTitle')}
              message={t('errors.club_request_pending', { name: request.name })}
              action={{ label: t('clubs.request.viewStatus'), onPress: showStatus }}
            />
          </Screen>
        ) : (
          <ClubForm
            title={title}
            club={request ?? { city: ownCity }}
            submitLabel={t('clubs.request.submit')}
            onSubmit={submitRequest}
          >
            {request?.rejectionReason ? (
              <Banner title={t('clubs.request.reason')} message={request.rejectionReason} />
            ) : (
              <Text tone="neutral">{t('clubs.request.intro')}</Text>
            )}
          </ClubForm>
        )
      }
    </RecordLoader>
  );
}
