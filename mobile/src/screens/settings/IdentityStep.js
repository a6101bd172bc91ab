import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { sendIdentityCode } from '../../api/accounts';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import useZodForm from '../../hooks/useZodForm';
import { formatMobileNumber } from '../../utils/mobileNumbers';
import { passwordField } from '../auth/authSchemas';
import CodeStep from '../auth/CodeStep';
import useCodeDelivery from '../auth/useCodeDelivery';

const passwordSchema = z.object({ password: passwordField });

/**
 * Calls `onSubmit(proof)` with the password or, for an account without one, a fresh SMS code.
 * `children` explains why; other props go to FormScreen.
 */
export default function IdentityStep({ profile, ...props }) {
  if (profile.hasPassword) return <PasswordProof {...props} />;
  return <CodeProof phone={profile.phone} {...props} />;
}

function PasswordProof({ children, ...formProps }) {
  const { t } = useTranslation();
  const form = useZodForm(passwordSchema, { password: '' });
  return (
    <FormScreen
      form={form}
      errorFields={{ wrong_password: 'password' }}
      confirmsDiscard={false}
      {...formProps}
    >
      {children}
      <PasswordField label={t('settings.currentPassword')} />
    </FormScreen>
  );
}

function CodeProof({ phone, children, ...formProps }) {
  const { t } = useTranslation();
  const delivery = useCodeDelivery(sendIdentityCode);
  const send = useAction(() => delivery.sendTo(phone));

  if (delivery.recipient) return <CodeStep delivery={delivery} {...formProps} />;
  return (
    <Screen
      title={formProps.title}
      footer={<Button label={t('auth.sendCode')} isLoading={send.isRunning} onPress={send.run} />}
    >
      {children}
      <Banner
        tone="neutral"
        icon="cellphone-message"
        message={t('settings.identityCodeNotice', { phone: formatMobileNumber(phone) })}
      />
    </Screen>
  );
}
