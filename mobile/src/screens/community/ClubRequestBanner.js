import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOwnClubRequest } from '../../api/clubs';
import Banner from '../../components/Banner';

/** The status of the rider's request for a club space, if there is one. */
export default function ClubRequestBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = useOwnClubRequest().data?.request;
  if (!request) return null;
  const isRejected = request.status === 'rejected';
  return (
    <Banner
      icon={isRejected ? 'close-circle-outline' : 'clock-outline'}
      tone={isRejected ? 'danger' : 'warning'}
      title={t(isRejected ? 'clubs.request.rejected' : 'clubs.request.pending')}
      message={request.name}
      action={{
        label: t('clubs.request.view'),
        onPress: () => navigation.navigate('ClubRequestStatus'),
      }}
    />
  );
}
