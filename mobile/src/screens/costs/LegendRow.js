import { StyleSheet, View } from 'react-native';

import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { radii, useTheme } from '../../theme';

/** Returns the chart colour of each cost component in the current theme. */
export function useCostColors() {
  const { colors } = useTheme();
  return { fuel: colors.accent, maintenance: colors.success, depreciation: colors.textSecondary };
}

/** Names a component's colour, with its `value` or a `hint` that says why there is none. */
export default function LegendRow({ color, label, value, hint }) {
  return (
    <Row gap="sm" align="flex-start">
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Stack grows gap="none">
        <Text>{label}</Text>
        {hint && (
          <Text variant="caption" tone="neutral">
            {hint}
          </Text>
        )}
      </Stack>
      {value && <Text variant="bodyStrong">{value}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
});
