import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function Badge({ label, icon, tone = 'neutral' }) {
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].surface }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
});
