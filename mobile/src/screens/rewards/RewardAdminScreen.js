import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from './rewardDisplay';
import { useManagedRewards } from '../../api/rewards';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { buildCountOptions, formatPoints } from '../../utils/points';

export default function RewardAdminScreen({ navigation }) {
  const { t } = useTranslation();
  const [isRetired, setIsRetired] = useState(false);
  const rewards = useManagedRewards(isRetired);

  return (
    <Screen
      isScrollable={false}
      title={t('rewards.title')}
      toolbar={
        <SegmentedControl
          value={isRetired}
          options={[
            { value: false, label: t('rewards.admin.offered') },
            { value: true, label: t('rewards.admin.retired') },
          ]}
          onChange={setIsRetired}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('rewards.admin.create')}
          onPress={() => navigation.navigate('RewardForm')}
        />
      }
    >
      <QueryList
        key={String(isRetired)}
        query={rewards}
        empty={
          <EmptyState
            icon={isRetired ? 'archive-outline' : 'gift-outline'}
            title={t(isRetired ? 'rewards.admin.noRetiredTitle' : 'rewards.admin.emptyTitle')}
            message={t(isRetired ? 'rewards.admin.noRetiredMessage' : 'rewards.admin.emptyMessage')}
          />
        }
        renderItem={({ item: reward }) => (
          <ManagedRewardCard
            reward={reward}
            onPress={() => navigation.navigate('RewardForm', { reward })}
          />
        )}
      />
    </Screen>
  );
}

function ManagedRewardCard({ reward, onPress }) {
  const { t } = useTranslation();
  const details = [
    formatPoints(reward.cost),
    reward.minimumLevel > 1 && t('rewards.level', { level: reward.minimumLevel }),
    reward.partner?.name,
  ];
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={CATEGORY_ICONS[reward.category]}
        tone={reward.isRetired ? 'neutral' : 'accent'}
        title={reward.title}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          reward.stock === 0 ? (
            <Badge tone="danger" label={t('rewards.soldOut')} />
          ) : (
            <Badge label={t('rewards.admin.inStock', buildCountOptions(reward.stock))} />
          )
        }
      />
    </Card>
  );
}
