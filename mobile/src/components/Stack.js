import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Children in a column, `gap` (a spacing name) apart. `grows` fills the parent's free space. */
export default function Stack({ gap = 'md', grows, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, grows && styles.grows, style]} {...props} />;
}

const styles = StyleSheet.create({ grows: { flex: 1 } });
