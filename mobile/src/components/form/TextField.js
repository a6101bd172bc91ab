import { useController, useFormContext } from 'react-hook-form';

import Field from './Field';
import Input from './Input';

/**
 * A text input bound to the form value `name`. `nextField` is focused by the return key.
 * `mask(text)` rewrites the text as it is typed. Other props go to Input.
 */
export default function TextField({ name, label, hint, grows, mask, nextField, ...props }) {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const nextFieldProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  };

  return (
    <Field label={label} hint={hint} error={error} grows={grows}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        maxLength={80}
        isInvalid={Boolean(error)}
        onChangeText={(text) => onChange(mask ? mask(text) : text)}
        onBlur={onBlur}
        {...nextFieldProps}
        {...props}
      />
    </Field>
  );
}
