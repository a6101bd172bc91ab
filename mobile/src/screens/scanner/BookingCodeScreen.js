import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { scanBookingCode } from '../../api/scans';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Text from '../../components/Text';
import useZodForm from '../../hooks/useZodForm';
import { requiredText } from '../../utils/fieldSchemas';

const CODE_LENGTH = 6;

const schema = z.object({
  code: requiredText
    .transform((text) => text.toUpperCase().replace(/[^A-Z0-9]/g, ''))
    .refine((code) => code.length === CODE_LENGTH, 'identity.bookingCode.invalid'),
});

export default function BookingCodeScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { code: '' });

  async function findRider({ code }) {
    navigation.replace('ScanResult', { scan: await scanBookingCode(code) });
  }

  return (
    <FormScreen
      form={form}
      title={t('identity.scanner.typeCode')}
      submitLabel={t('identity.bookingCode.submit')}
      errorFields={{ booking_code_unknown: 'code' }}
      confirmsDiscard={false}
      onSubmit={findRider}
    >
      {(submit) => (
        <>
          <Text tone="neutral">{t('identity.bookingCode.explanation')}</Text>
          <TextField
            autoFocus
            name="code"
            label={t('identity.bookingCode.label')}
            placeholder="7K4-2QD"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            maxLength={12}
            returnKeyType="search"
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormScreen>
  );
}
