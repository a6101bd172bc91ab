import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

/** The `trailing` of a SectionHeading. Its touch target is taller than the heading. */
export default function HeadingLink({ text, ...props }) {
  return (
    <Touchable style={styles.link} {...props}>
      <Text variant="bodyStrong" tone="accent">
        {text}
      </Text>
      <Icon name="chevron-right" tone="accent" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
