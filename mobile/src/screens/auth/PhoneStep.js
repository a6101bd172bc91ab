import { useTranslation } from 'react-i18next';

import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { formatMobileNumber } from '../../utils/mobileNumbers';

/** Takes the `phone` of a form and sends it a code. `children` goes above the field. */
export default function PhoneStep({ onSubmit, children, ...formProps }) {
  const { t } = useTranslation();
  return (
    <FormScreen
      submitLabel={t('auth.sendCode')}
      confirmsDiscard={false}
      onSubmit={({ phone }) => onSubmit(phone)}
      {...formProps}
    >
      {children}
      <TextField
        autoFocus
        name="phone"
        label={t('auth.phone')}
        prefix="+55"
        placeholder="(11) 90000-0000"
        inputMode="tel"
        autoComplete="tel"
        mask={formatMobileNumber}
      />
    </FormScreen>
  );
}
