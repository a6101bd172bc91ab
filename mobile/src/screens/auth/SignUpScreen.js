import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import AuthIntro from './AuthIntro';
import { signUp } from '../../api/accounts';
import CityField from '../../components/form/CityField';
import EmailField from '../../components/form/EmailField';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';
import { emailField, requiredChoice, requiredText } from '../../utils/fieldSchemas';

const credentialsSchema = z.object({
  email: emailField,
  password: z.string().min(8, 'validation.passwordLength'),
});
const profileSchema = z.object({ name: requiredText, city: requiredChoice });

export default function SignUpScreen() {
  const { t } = useTranslation();
  const credentialsForm = useZodForm(credentialsSchema, { email: '', password: '' });
  const profileForm = useZodForm(profileSchema, { name: '', city: null });
  // Null until the first step is valid.
  const [credentials, setCredentials] = useState(null);

  usePreventRemove(credentials !== null, () => setCredentials(null));

  async function createAccount({ name, city }) {
    try {
      await signUp({ ...credentials, name, cityCode: city.code });
    } catch (error) {
      const isTaken = error.code === 'email_taken';
      if (!isTaken && !error.params?.fields?.includes('email')) throw error;
      credentialsForm.setError('email', {
        message: isTaken ? 'errors.email_taken' : 'validation.email',
      });
      setCredentials(null);
    }
  }

  const stepProps = {
    title: t('auth.signUp'),
    subtitle: t('auth.step', { step: credentials ? 2 : 1 }),
    confirmsDiscard: false,
  };

  if (!credentials) {
    return (
      <FormScreen
        key="credentials"
        form={credentialsForm}
        submitLabel={t('common.continue')}
        onSubmit={setCredentials}
        {...stepProps}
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
  return (
    <FormScreen
      key="profile"
      form={profileForm}
      submitLabel={t('auth.signUp')}
      onSubmit={createAccount}
      {...stepProps}
    >
      <AuthIntro title={t('auth.profileTitle')} message={t('auth.profileMessage')} />
      <TextField name="name" label={t('auth.name')} autoComplete="name" autoCapitalize="words" />
      <CityField />
    </FormScreen>
  );
}
