import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** A tinted notice. `action` is the props of an optional Button. */
export default function Banner({ icon, title, message, tone = 'warning', action, ...props }) {
  const { tones } = useTheme();
  return (
    <Row style={[styles.banner, { backgroundColor: tones[tone].surface }]} {...props}>
      <Icon name={icon ?? 'alert-circle-outline'} tone={tone} />
      <Stack grows gap="none">
        {title && (
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button isCompact variant="strong" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.card },
});
