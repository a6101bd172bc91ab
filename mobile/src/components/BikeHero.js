import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import BikeIllustration from './BikeIllustration';
import RadialGlow from './RadialGlow';

/** A large orange bike in a glow, for welcome and empty screens. */
export default function BikeHero({ bodyStyle, width = '84%' }) {
  const { colors } = useTheme();
  return (
    <View style={styles.hero}>
      <RadialGlow color={colors.accent} opacity={0.32} />
      <BikeIllustration bodyStyle={bodyStyle} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', paddingVertical: spacing.xl } });
