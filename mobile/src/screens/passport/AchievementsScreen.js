import { useTranslation } from 'react-i18next';

import groupAchievements from './achievementGroups';
import AchievementStamp from './AchievementStamp';
import { usePassport } from '../../api/passport';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { formatDateOfInstant } from '../../utils/points';

export default function AchievementsScreen() {
  const { t } = useTranslation();
  const passport = usePassport();
  const title = t('passport.achievements');
  return (
    <RecordLoader query={passport} title={title}>
      {({ achievements }) => {
        const { unlocked, locked } = groupAchievements(achievements);
        return (
          <Screen
            title={title}
            subtitle={t('passport.fraction', { done: unlocked.length, total: achievements.length })}
            onRefresh={passport.refetch}
          >
            <AchievementGroup title={t('passport.unlocked')} achievements={unlocked} />
            <AchievementGroup title={t('passport.locked')} achievements={locked} />
          </Screen>
        );
      }}
    </RecordLoader>
  );
}

function AchievementGroup({ title, achievements }) {
  if (achievements.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      {achievements.map((achievement) => (
        <AchievementCard key={achievement.key} achievement={achievement} />
      ))}
    </>
  );
}

function AchievementCard({ achievement: { key, count, targetCount, unlockedAt } }) {
  const { t } = useTranslation();
  return (
    <Card accessible>
      <Row>
        <AchievementStamp achievementKey={key} isUnlocked={Boolean(unlockedAt)} size={56} />
        <Stack grows gap="none">
          <Text variant="bodyStrong">{t(`passport.goals.${key}.title`)}</Text>
          <Text variant="caption" tone="neutral">
            {t(`passport.goals.${key}.hint`)}
          </Text>
          {unlockedAt && (
            <Text variant="captionStrong" tone="accent">
              {t('passport.unlockedOn', { date: formatDateOfInstant(unlockedAt) })}
            </Text>
          )}
          {!unlockedAt && targetCount > 1 && (
            <Row>
              <Stack grows>
                <ProgressBar fraction={count / targetCount} />
              </Stack>
              <Text variant="captionStrong" tone="neutral">
                {t('passport.fraction', { done: count, total: targetCount })}
              </Text>
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
