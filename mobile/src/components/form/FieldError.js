import { useTranslation } from 'react-i18next';

import Icon from '../Icon';
import Row from '../Row';
import Stack from '../Stack';
import Text from '../Text';

/** `error` is a form error: a translation key, or translated text when its type is "server". */
export default function FieldError({ error }) {
  const { t } = useTranslation();
  if (!error?.message) return null;
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" tone="danger" size={17} />
      <Stack grows>
        <Text variant="caption" tone="danger">
          {error.type === 'server' ? error.message : t(error.message)}
        </Text>
      </Stack>
    </Row>
  );
}
