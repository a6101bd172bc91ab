import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Children in equal columns. */
export default function Grid({ columnCount, children, ...props }) {
  const width = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View style={styles.grid} {...props}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
