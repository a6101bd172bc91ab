import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AuthIntro from './AuthIntro';
import { phoneSchema, profileSchema } from './authSchemas';
import CodeStep from './CodeStep';
import PhoneStep from './PhoneStep';
import ProfileStep from './ProfileStep';
import useCodeDelivery from './useCodeDelivery';
import { sendSignInCode, signInByPhone } from '../../api/auth';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';

/** Signs in by SMS code, and creates the account if the number has none. */
export default function PhoneSignInScreen() {
  const { t } = useTranslation();
  const phoneForm = useZodForm(phoneSchema, { phone: '' });
  const profileForm = useZodForm(profileSchema, { name: '', city: null });
  const delivery = useCodeDelivery(sendSignInCode);
  // Set when the code is correct and the number is new.
  const [verifiedCode, setVerifiedCode] = useState(null);
  const phone = delivery.recipient;

  usePreventRemove(phone !== null, () => {
    setVerifiedCode(null);
    delivery.clearRecipient();
  });

  async function verifyCode({ code }) {
    try {
      await signInByPhone({ phone, code });
    } catch (error) {
      if (error.code !== 'profile_required') throw error;
      setVerifiedCode(code);
    }
  }

  async function createAccount(profile) {
    try {
      await signInByPhone({ phone, code: verifiedCode, profile });
    } catch (error) {
      if (error.code !== 'verification_code_expired') throw error;
      showToast(t('errors.verification_code_expired'), 'warning');
      setVerifiedCode(null);
    }
  }

  const title = t('auth.continueWithPhone');
  if (verifiedCode) return <ProfileStep form={profileForm} onSubmit={createAccount} />;
  if (phone) return <CodeStep title={title} delivery={delivery} onSubmit={verifyCode} />;
  return (
    <PhoneStep title={title} form={phoneForm} onSubmit={delivery.sendTo}>
      <AuthIntro title={t('auth.phoneTitle')} message={t('auth.phoneMessage')} />
    </PhoneStep>
  );
}
