import { useTranslation } from 'react-i18next';

import IdentityGate from './IdentityGate';
import { sendEmailChangeCode, useSetEmail } from '../../api/accounts';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import AuthIntro from '../auth/AuthIntro';
import { emailSchema } from '../auth/authSchemas';
import CodeStep from '../auth/CodeStep';
import EmailStep from '../auth/EmailStep';
import useCodeDelivery from '../auth/useCodeDelivery';

export default function EmailFormScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useZodForm(emailSchema, { email: '' });
  const delivery = useCodeDelivery(sendEmailChangeCode);
  const setEmail = useSetEmail();
  const title = t('auth.email');

  async function saveEmail(values) {
    await setEmail.mutateAsync({ email: delivery.recipient, ...values });
    showToast(t('settings.emailSaved'));
    navigation.goBack();
  }

  return (
    <IdentityGate title={title}>
      {(profile) =>
        delivery.recipient ? (
          <CodeStep
            title={title}
            delivery={delivery}
            hasNewPassword={!profile.hasPassword}
            onSubmit={saveEmail}
          />
        ) : (
          <EmailStep title={title} form={form} onSubmit={delivery.sendTo}>
            <AuthIntro
              title={t(profile.email ? 'settings.replaceEmail' : 'settings.addEmail')}
              message={t('settings.emailMessage')}
            />
          </EmailStep>
        )
      }
    </IdentityGate>
  );
}
