import { View } from 'react-native';

import { ACHIEVEMENT_ICONS } from './passportIcons';
import Icon from '../../components/Icon';
import { BORDER_WIDTH, createStyles, radii } from '../../theme';

/** A passport stamp: inked and tilted when unlocked, a dashed outline until then. */
export default function AchievementStamp({ achievementKey, isUnlocked, size = 64 }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.ring, isUnlocked ? styles.inked : styles.blank, { width: size, height: size }]}
    >
      <View style={[styles.face, isUnlocked && styles.inkedFace]}>
        <Icon
          name={ACHIEVEMENT_ICONS[achievementKey]}
          tone={isUnlocked ? 'accent' : 'neutral'}
          size={Math.round(size * 0.44)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: BORDER_WIDTH },
  inked: { borderColor: colors.accentText, transform: [{ rotate: '-8deg' }] },
  blank: { borderStyle: 'dashed', borderColor: colors.inputBorder },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  inkedFace: {
    borderWidth: 1,
    borderColor: colors.accentText,
    backgroundColor: colors.accentSurface,
  },
}));
