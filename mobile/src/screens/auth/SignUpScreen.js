import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import AuthIntro from './AuthIntro';
import { newPasswordField, profileSchema } from './authSchemas';
import ProfileStep from './ProfileStep';
import { signUp } from '../../api/auth';
import EmailField from '../../components/form/EmailField';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import useZodForm from '../../hooks/useZodForm';
import { emailField } from '../../utils/fieldSchemas';

const credentialsSchema = z.object({ email: emailField, password: newPasswordField });

export default function SignUpScreen() {
  const { t } = useTranslation();
  const credentialsForm = useZodForm(credentialsSchema, { email: '', password: '' });
  const profileForm = useZodForm(profileSchema, { name: '', city: null });
  // Null until the first step is valid.
  const [credentials, setCredentials] = useState(null);

  usePreventRemove(credentials !== null, () => setCredentials(null));

  async function createAccount(profile) {
    try {
      await signUp({ ...credentials, ...profile });
    } catch (error) {
      const isTaken = error.code === 'email_taken';
      if (!isTaken && !error.params?.fields?.includes('email')) throw error;
      credentialsForm.setError('email', {
        message: isTaken ? 'errors.email_taken' : 'validation.email',
      });
      setCredentials(null);
    }
  }

  if (credentials) {
    const subtitle = t('auth.step', { step: 2 });
    return <ProfileStep subtitle={subtitle} form={profileForm} onSubmit={createAccount} />;
  }
  return (
    <FormScreen
      title={t('auth.signUp')}
      subtitle={t('auth.step', { step: 1 })}
      form={credentialsForm}
      submitLabel={t('common.continue')}
      confirmsDiscard={false}
      onSubmit={setCredentials}
    >
      {(submit) => (
        <>
          <AuthIntro title={t('auth.signUpTitle')} message={t('auth.signUpMessage')} />
          <EmailField nextField="password" />
          <PasswordField isNew returnKeyType="next" onSubmitEditing={submit} />
        </>
      )}
    </FormScreen>
  );
}
