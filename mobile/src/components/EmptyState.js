import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import Button from './Button';
import IconTile from './IconTile';
import RadialGlow from './RadialGlow';
import Stack from './Stack';
import Text from './Text';

/** Says why there is no content and what to do next. `action` is the props of a Button. */
export default function EmptyState({ icon, tone = 'accent', title, message, action }) {
  const { colors } = useTheme();
  return (
    <Stack gap="sm" style={styles.container}>
      <View style={styles.illustration}>
        {tone === 'accent' && <RadialGlow color={colors.accent} opacity={0.3} />}
        <IconTile icon={icon} tone={tone} size={76} />
      </View>
      <Text isCentered variant="heading" role="heading">
        {title}
      </Text>
      {message && (
        <Text isCentered tone="neutral">
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="outline" {...action} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: spacing.lg },
  illustration: { width: 180, height: 136, alignItems: 'center', justifyContent: 'center' },
  action: { marginTop: spacing.sm },
});
