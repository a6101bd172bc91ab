import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRedemptions } from '../../api/rewards';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';

export default function PassportLinks({ isSubscriber }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Keeps the list cached, so that a new code opens offline at the partner's counter.
  useRedemptions();
  return (
    <Card>
      <ListRow
        icon="ticket-confirmation-outline"
        title={t('rewards.myCodes')}
        subtitle={t('rewards.myCodesHint')}
        onPress={() => navigation.navigate('Redemptions')}
      />
      <Divider />
      <ListRow
        icon="history"
        title={t('passport.history')}
        subtitle={t('passport.historyHint')}
        onPress={() => navigation.navigate('PointsHistory')}
      />
      <Divider />
      <ListRow
        icon="camera-outline"
        title={t('passport.checkins')}
        subtitle={t('passport.checkinsHint')}
        onPress={() => navigation.navigate('Checkins')}
      />
      <Divider />
      <ListRow
        icon="crown-outline"
        title={t('subscription.planName')}
        subtitle={t(isSubscriber ? 'subscription.subscriberHint' : 'subscription.invitation')}
        onPress={() => navigation.navigate('Subscription')}
      />
    </Card>
  );
}
