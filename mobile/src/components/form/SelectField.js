import { Keyboard } from 'react-native';

import Icon from '../Icon';
import Stack from '../Stack';
import Text from '../Text';
import Touchable from '../Touchable';
import Field from './Field';
import { useInputStyles } from './Input';

/** Looks like an input, shows `valueLabel`, and opens a picker through `onPress`. */
export default function SelectField({ label, valueLabel, placeholder, icon, onPress, ...props }) {
  const styles = useInputStyles();
  const text = valueLabel || placeholder;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} {...props}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[styles.box, props.error && styles.invalid]}
        onPress={openPicker}
      >
        {icon && <Icon name={icon} />}
        <Stack grows>
          <Text variant="input" tone={valueLabel ? undefined : 'neutral'} numberOfLines={2}>
            {text}
          </Text>
        </Stack>
        <Icon name="chevron-down" tone="neutral" />
      </Touchable>
    </Field>
  );
}
