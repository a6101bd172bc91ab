import { View } from 'react-native';

import { createStyles } from '../theme';
import Text from './Text';
import { formatPlate } from '../utils/bikes';

export default function Plate({ plate }) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.characters}>
        {formatPlate(plate)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  plate: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  band: { height: 5, backgroundColor: colors.plateBand },
  characters: {
    paddingHorizontal: 6,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 0.6,
    color: colors.onAccent,
  },
}));
