import { useTranslation } from 'react-i18next';

import { formatRewardPartner } from './rewardDisplay';
import Voucher from './Voucher';
import { useRedemption } from '../../api/rewards';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import { formatDateOfInstant, formatPoints } from '../../utils/points';

/** Params: `redemptionId`. */
export default function RedemptionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useRedemption(route.params.redemptionId);
  const title = t('rewards.yourCode');
  const openPartner = (partner) => navigation.navigate('PartnerDetail', { partnerId: partner.id });

  return (
    <RecordLoader query={query} title={title}>
      {(redemption) => (
        <Screen title={title} onRefresh={query.refetch}>
          <Voucher redemption={redemption} />
          {!redemption.usedAt && (
            <Banner tone="accent" icon="information-outline" message={t('rewards.showCode')} />
          )}
          <Card>
            <ListRow
              icon="storefront-outline"
              title={t('rewards.whereToUse')}
              subtitle={formatRewardPartner(redemption.partner)}
              onPress={redemption.partner ? () => openPartner(redemption.partner) : undefined}
            />
            <Divider />
            <ListRow
              icon="calendar-blank-outline"
              title={t('rewards.redeemedOn', { date: formatDateOfInstant(redemption.createdAt) })}
              subtitle={formatPoints(redemption.cost)}
            />
          </Card>
        </Screen>
      )}
    </RecordLoader>
  );
}
