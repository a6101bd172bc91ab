import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyCatalogue from './EmptyCatalogue';
import RewardRow from './RewardRow';
import RewardSheet from './RewardSheet';
import { usePassport } from '../../api/passport';
import { useRewards } from '../../api/rewards';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import { formatPoints } from '../../utils/points';

export default function RewardsScreen({ navigation }) {
  const { t } = useTranslation();
  const rewards = useRewards();
  const [openRewardId, setOpenRewardId] = useState(null);
  const openReward = rewards.data?.find(({ id }) => id === openRewardId);

  return (
    <RecordLoader query={usePassport()} title={t('rewards.title')}>
      {(passport) => (
        <Screen
          isScrollable={false}
          title={t('rewards.title')}
          subtitle={t('rewards.balance', { points: formatPoints(passport.points) })}
          actions={
            <IconButton
              icon="ticket-confirmation-outline"
              label={t('rewards.myCodes')}
              onPress={() => navigation.navigate('Redemptions')}
            />
          }
        >
          <QueryList
            query={rewards}
            empty={<EmptyCatalogue />}
            renderItem={({ item: reward }) => (
              <Card>
                <RewardRow
                  reward={reward}
                  passport={passport}
                  onOpen={() => setOpenRewardId(reward.id)}
                />
              </Card>
            )}
          />
          {openReward && (
            <RewardSheet
              reward={openReward}
              passport={passport}
              onClose={() => setOpenRewardId(null)}
            />
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}
