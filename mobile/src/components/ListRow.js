import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** `leading` replaces the icon tile, and `trailing` the chevron of a row with `onPress`. */
export default function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  isTall,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, isTall && styles.tall]} {...props}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Stack grows gap="none">
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="neutral">
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing ?? (props.onPress && <Icon name="chevron-right" tone="neutral" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tall: { minHeight: 56, paddingVertical: spacing.sm },
});
