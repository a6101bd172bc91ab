import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'accent', size = 42 }) {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.29 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].surface }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
