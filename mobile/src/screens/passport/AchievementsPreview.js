import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import groupAchievements from './achievementGroups';
import AchievementStamp from './AchievementStamp';
import HeadingLink from './HeadingLink';
import Row from '../../components/Row';
import SectionHeading from '../../components/SectionHeading';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme';

const STAMP_COUNT = 4;

/** The latest stamps, followed by at least one to aim for. */
export default function AchievementsPreview({ achievements }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unlocked, locked } = groupAchievements(achievements);
  const latest = unlocked.slice(0, locked.length > 0 ? STAMP_COUNT - 1 : STAMP_COUNT);
  const counts = { done: unlocked.length, total: achievements.length };
  const openAchievements = () => navigation.navigate('Achievements');

  return (
    <>
      <SectionHeading
        title={t('passport.achievements')}
        trailing={
          <HeadingLink
            text={t('passport.fraction', counts)}
            aria-label={t('passport.allAchievements', counts)}
            onPress={openAchievements}
          />
        }
      />
      <Row gap="xs" align="flex-start">
        {[...latest, ...locked].slice(0, STAMP_COUNT).map(({ key, unlockedAt }) => {
          const title = t(`passport.goals.${key}.title`);
          return (
            <Touchable
              key={key}
              aria-label={unlockedAt ? title : `${title}, ${t('passport.stillLocked')}`}
              style={styles.stamp}
              onPress={openAchievements}
            >
              <AchievementStamp achievementKey={key} isUnlocked={Boolean(unlockedAt)} />
              <Text isCentered variant="caption" tone="neutral" maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ stamp: { flex: 1, alignItems: 'center', gap: spacing.sm } });
