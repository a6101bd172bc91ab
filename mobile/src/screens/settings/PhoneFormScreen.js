import { useTranslation } from 'react-i18next';

import IdentityGate from './IdentityGate';
import { sendPhoneChangeCode, useSetPhone } from '../../api/accounts';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import AuthIntro from '../auth/AuthIntro';
import { phoneSchema } from '../auth/authSchemas';
import CodeStep from '../auth/CodeStep';
import PhoneStep from '../auth/PhoneStep';
import useCodeDelivery from '../auth/useCodeDelivery';

export default function PhoneFormScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useZodForm(phoneSchema, { phone: '' });
  const delivery = useCodeDelivery(sendPhoneChangeCode);
  const setPhone = useSetPhone();
  const title = t('settings.phone');

  async function savePhone({ code }) {
    await setPhone.mutateAsync({ phone: delivery.recipient, code });
    showToast(t('settings.phoneSaved'));
    navigation.goBack();
  }

  return (
    <IdentityGate title={title}>
      {(profile) =>
        delivery.recipient ? (
          <CodeStep title={title} delivery={delivery} onSubmit={savePhone} />
        ) : (
          <PhoneStep title={title} form={form} onSubmit={delivery.sendTo}>
            <AuthIntro
              title={t(profile.phone ? 'settings.replacePhone' : 'settings.addPhone')}
              message={t('settings.phoneMessage')}
            />
          </PhoneStep>
        )
      }
    </IdentityGate>
  );
}
