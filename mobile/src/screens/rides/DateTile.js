import { View } from 'react-native';

import { getRideDate } from './rideTimes';
import Text from '../../components/Text';
import { createStyles, radii, spacing } from '../../theme';
import { formatMonthName } from '../../utils/dates';

/** The day and month of a ride. The text beside it repeats them for screen readers. */
export default function DateTile({ ride }) {
  const styles = useStyles();
  const date = getRideDate(ride);
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="captionStrong" tone="accent">
        {formatMonthName(date).toUpperCase()}
      </Text>
      <Text variant="subtitle">{date.slice(8)}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minWidth: 58,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
}));
