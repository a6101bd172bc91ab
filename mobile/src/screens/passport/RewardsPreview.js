import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import HeadingLink from './HeadingLink';
import { useRewards } from '../../api/rewards';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import QueryView from '../../components/QueryView';
import SectionHeading from '../../components/SectionHeading';
import EmptyCatalogue from '../rewards/EmptyCatalogue';
import RewardRow from '../rewards/RewardRow';
import RewardSheet from '../rewards/RewardSheet';

const PREVIEW_COUNT = 3;

function selectPreview(rewards) {
  const inStock = rewards.filter(({ stock }) => stock > 0);
  return (inStock.length > 0 ? inStock : rewards).slice(0, PREVIEW_COUNT);
}

export default function RewardsPreview({ passport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rewardsQuery = useRewards();
  const [openRewardId, setOpenRewardId] = useState(null);
  const openReward = rewardsQuery.data?.find(({ id }) => id === openRewardId);

  return (
    <>
      <SectionHeading
        title={t('rewards.title')}
        trailing={
          rewardsQuery.data?.length > 0 && (
            <HeadingLink
              text={t('rewards.seeAll')}
              onPress={() => navigation.navigate('Rewards')}
            />
          )
        }
      />
      <QueryView query={rewardsQuery} skeletonHeights={[200]}>
        {(rewards) => (
          <Card>
            {rewards.length === 0 && <EmptyCatalogue />}
            {selectPreview(rewards).map((reward, index) => (
              <Fragment key={reward.id}>
                {index > 0 && <Divider />}
                <RewardRow
                  reward={reward}
                  passport={passport}
                  onOpen={() => setOpenRewardId(reward.id)}
                />
              </Fragment>
            ))}
          </Card>
        )}
      </QueryView>
      {openReward && (
        <RewardSheet
          reward={openReward}
          passport={passport}
          onClose={() => setOpenRewardId(null)}
        />
      )}
    </>
  );
}
