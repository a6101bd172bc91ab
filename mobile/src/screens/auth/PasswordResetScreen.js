import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AuthIntro from './AuthIntro';
import { emailSchema } from './authSchemas';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import useCodeDelivery from './useCodeDelivery';
import { resetPassword, sendPasswordResetCode } from '../../api/auth';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';

export default function PasswordResetScreen({ route }) {
  const { t } = useTranslation();
  const form = useZodForm(emailSchema, { email: route.params?.email ?? '' });
  const delivery = useCodeDelivery(sendPasswordResetCode);
  const email = delivery.recipient;

  usePreventRemove(email !== null, delivery.clearRecipient);

  async function savePassword({ code, password }) {
    await resetPassword({ email, code, password });
    showToast(t('auth.passwordChanged'));
  }

  if (email) {
    return (
      <CodeStep
        hasNewPassword
        title={t('auth.resetPassword')}
        message={t('auth.resetCodeMessage', { email })}
        delivery={delivery}
        submitLabel={t('auth.saveAndSignIn')}
        onSubmit={savePassword}
      />
    );
  }
  return (
    <EmailStep title={t('auth.resetPassword')} form={form} onSubmit={delivery.sendTo}>
      <AuthIntro title={t('auth.resetTitle')} message={t('auth.resetMessage')} />
    </EmailStep>
  );
}
