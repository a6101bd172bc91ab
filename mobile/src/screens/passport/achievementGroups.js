/** Returns the unlocked achievements, newest first, and the locked ones, most advanced first. */
export default function groupAchievements(achievements) {
  const getProgress = ({ count, targetCount }) => count / targetCount;
  return {
    unlocked: achievements
      .filter(({ unlockedAt }) => unlockedAt)
      .sort((first, second) => new Date(second.unlockedAt) - new Date(first.unlockedAt)),
    locked: achievements
      .filter(({ unlockedAt }) => !unlockedAt)
      .sort((first, second) => getProgress(second) - getProgress(first)),
  };
}
