import Stack from './Stack';
import Text from './Text';

/** A captioned value. Several share the width of a Row. */
export default function Stat({ label, value, variant = 'heading' }) {
  return (
    <Stack grows gap="none">
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </Stack>
  );
}
