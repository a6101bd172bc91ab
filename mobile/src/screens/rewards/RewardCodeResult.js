import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Voucher from './Voucher';
import { inspectRewardCode, markRewardCodeUsed } from '../../api/rewards';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { formatDateOfInstant } from '../../utils/points';

/** `redemption` is a {@link import('../../api/schema').RewardCodePublic}. */
export default function RewardCodeResult({ redemption, onChange, onReset }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const [isJustUsed, setIsJustUsed] = useState(false);
  const [hasLostResponse, setHasLostResponse] = useState(false);

  function showResult(usedRedemption, isAccepted) {
    onChange(usedRedemption);
    setIsJustUsed(isAccepted);
    if (isAccepted) haptics.playSuccess();
    else haptics.playError();
  }

  const markUsed = useAction(async () => {
    try {
      showResult(await markRewardCodeUsed(redemption.code), true);
    } catch (error) {
      if (error.isTransient) setHasLostResponse(true);
      if (error.code !== 'reward_code_used') throw error;
      const usedRedemption = await inspectRewardCode(redemption.code);
      // The request whose response was lost may be the one that used the code.
      showResult(usedRedemption, hasLostResponse && usedRedemption.isUsedHere);
    }
  });

  return (
    <Screen
      title={t('rewards.validateTitle')}
      footer={
        redemption.usedAt ? (
          <Button variant="outline" label={t('rewards.checkAnother')} onPress={onReset} />
        ) : (
          <>
            <Button
              icon="check"
              label={t('rewards.markUsed')}
              isLoading={markUsed.isRunning}
              onPress={markUsed.run}
            />
            <Button variant="link" label={t('rewards.checkAnother')} onPress={onReset} />
          </>
        )
      }
    >
      {redemption.usedAt && <UsageBanner isJustUsed={isJustUsed} />}
      <Voucher redemption={redemption} />
      <Card>
        <ListRow
          icon="account-outline"
          title={redemption.riderName}
          subtitle={t('rewards.redeemedOn', { date: formatDateOfInstant(redemption.createdAt) })}
        />
      </Card>
    </Screen>
  );
}

function UsageBanner({ isJustUsed }) {
  const { t } = useTranslation();
  return isJustUsed ? (
    <Banner
      role="alert"
      tone="success"
      icon="check-circle-outline"
      title={t('rewards.justUsedTitle')}
      message={t('rewards.justUsedMessage')}
    />
  ) : (
    <Banner
      role="alert"
      tone="danger"
      title={t('rewards.alreadyUsedTitle')}
      message={t('rewards.alreadyUsedMessage')}
    />
  );
}
