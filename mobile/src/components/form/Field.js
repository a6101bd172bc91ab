import Stack from '../Stack';
import Text from '../Text';
import FieldError from './FieldError';

/** The label above a control, and the error or hint under it. `grows` shares a Row. */
export default function Field({ label, hint, error, grows, children }) {
  return (
    <Stack gap="sm" style={grows && { flexGrow: 1, flexBasis: 150 }}>
      <Text variant="label" tone="neutral">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error && (
        <Text variant="caption" tone="neutral">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
