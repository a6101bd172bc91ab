import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { findObstacle, formatRewardPartner } from './rewardDisplay';
import { useRedeemReward } from '../../api/rewards';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DarkCard from '../../components/DarkCard';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Stat from '../../components/Stat';
import useAdapters from '../../hooks/useAdapters';
import useRecordId from '../../hooks/useRecordId';
import { translateError } from '../../i18n/translateError';
import { formatPoints } from '../../utils/points';

/** Describes a reward and confirms its redemption; mount it to open it. */
export default function RewardSheet({ reward, passport, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const redemptionId = useRecordId();
  const redeemReward = useRedeemReward();
  const { error } = redeemReward;
  // A lost response may have spent the points already, and only a retry returns that code.
  const obstacle = error?.isTransient ? null : findObstacle(reward, passport);
  const problem = obstacle?.explanation ?? (error && translateError(error));

  function showCode(redemption) {
    haptics.playSuccess();
    onClose();
    navigation.navigate('Redemption', { redemptionId: redemption.id });
  }

  function redeem() {
    const body = { id: redemptionId, rewardId: reward.id, expectedCost: reward.cost };
    redeemReward.mutate(body, { onSuccess: showCode, onError: haptics.playError });
  }

  return (
    <Sheet title={reward.title} message={reward.description || undefined} onClose={onClose}>
      <DarkCard hasGradient>
        <Row align="flex-start">
          <Stat label={t('rewards.cost')} value={formatPoints(reward.cost)} />
          <Stat label={t('rewards.yourBalance')} value={formatPoints(passport.points)} />
        </Row>
      </DarkCard>
      <ListRow
        icon="storefront-outline"
        title={t('rewards.whereToUse')}
        subtitle={formatRewardPartner(reward.partner)}
      />
      {problem && <Banner role="alert" message={problem} />}
      <Button
        label={t('rewards.confirmRedemption')}
        isDisabled={Boolean(obstacle)}
        isLoading={redeemReward.isPending}
        onPress={redeem}
      />
      <Button variant="link" label={t('rewards.notNow')} onPress={onClose} />
    </Sheet>
  );
}
