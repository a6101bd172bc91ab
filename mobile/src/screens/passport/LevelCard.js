import { useTranslation } from 'react-i18next';

import ClubBadge from './ClubBadge';
import LevelBar from './LevelBar';
import Watermark from './Watermark';
import { formatLevel } from '../../api/passport';
import DarkCard from '../../components/DarkCard';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { formatNumber } from '../../utils/numbers';
import { buildCountOptions, formatPoints } from '../../utils/points';

export default function LevelCard({ passport }) {
  const { t } = useTranslation();
  const { points, lifetimePoints, level, levelThreshold, nextLevelThreshold } = passport;
  const isTopLevel = nextLevelThreshold === null;
  const fraction = isTopLevel
    ? 1
    : (lifetimePoints - levelThreshold) / (nextLevelThreshold - levelThreshold);

  return (
    <DarkCard hasGradient>
      <Watermark icon="compass-rose" />
      <Stack gap="xs">
        <Text variant="label" tone="neutral">
          {formatLevel(level)}
        </Text>
        <Row accessible aria-label={formatPoints(points)} gap="sm" align="baseline">
          <Text variant="figure">{formatNumber(points)}</Text>
          <Text>{t('passport.pointUnit', { count: points })}</Text>
        </Row>
      </Stack>
      <Stack gap="sm">
        <LevelBar fraction={fraction} />
        <Text variant="caption" tone="neutral">
          {isTopLevel
            ? t('passport.topLevel')
            : t('passport.toNextLevel', {
                ...buildCountOptions(nextLevelThreshold - lifetimePoints),
                level: level + 1,
              })}
        </Text>
      </Stack>
      {passport.badgeClub && <ClubBadge club={passport.badgeClub} clubs={passport.clubs} />}
    </DarkCard>
  );
}
