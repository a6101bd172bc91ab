import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, findObstacle } from './rewardDisplay';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { buildCountOptions, formatPoints } from '../../utils/points';

const LOW_STOCK = 20;

export default function RewardRow({ reward, passport, onOpen }) {
  const { t } = useTranslation();
  const obstacle = findObstacle(reward, passport);
  const details = [formatPoints(reward.cost)];
  if (!obstacle && reward.stock <= LOW_STOCK) {
    details.push(t('rewards.remaining', buildCountOptions(reward.stock)));
  }
  const rowProps = {
    icon: CATEGORY_ICONS[reward.category],
    title: reward.title,
    subtitle: details.join(' · '),
  };

  if (obstacle) {
    return (
      <ListRow
        {...rowProps}
        trailing={
          <Text variant="caption" tone="neutral">
            {obstacle.label}
          </Text>
        }
        onPress={onOpen}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Button
          isCompact
          label={t('rewards.redeem')}
          aria-label={t('rewards.redeemTitle', { title: reward.title })}
          onPress={onOpen}
        />
      }
    />
  );
}
