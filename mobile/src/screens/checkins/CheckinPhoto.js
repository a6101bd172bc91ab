import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { PHOTO_ASPECT_RATIO } from './photoFormat';
import MediaImage from '../../components/MediaImage';
import PendingBadge from '../../components/PendingBadge';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles, radii, spacing, ThemeProvider, useTheme } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatPlace } from '../../utils/places';

/** The photo with its place, date and upload status. `isTile` is the small form for a grid. */
export default function CheckinPhoto({ checkin, isTile = false, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { photo, queuedItem } = checkin;

  return (
    <Touchable style={[styles.frame, isTile && styles.tile]} onPress={onPress}>
      {Boolean(photo.uri ?? photo.path) && (
        <MediaImage file={photo} isThumbnail={isTile} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.status}>{queuedItem && <PendingBadge item={queuedItem} />}</View>
      <LinearGradient
        colors={[`${colors.black}00`, `${colors.black}B3`, `${colors.black}D9`]}
        locations={[0, 0.45, 1]}
        style={[styles.label, isTile && styles.tileLabel]}
      >
        <ThemeProvider name="inverse">
          <Text variant={isTile ? 'captionStrong' : 'subtitle'} numberOfLines={2}>
            {formatPlace(checkin)}
          </Text>
          <Text variant="caption">{formatDate(checkin.date)}</Text>
        </ThemeProvider>
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.darkCard,
    backgroundColor: colors.surfaceMuted,
  },
  tile: { borderRadius: radii.card },
  status: { padding: spacing.sm },
  label: { padding: spacing.lg, paddingTop: 2 * spacing.xl },
  tileLabel: { padding: spacing.md, paddingTop: spacing.xxl },
}));
