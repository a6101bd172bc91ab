import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import AuthIntro from './AuthIntro';
import { passwordField } from './authSchemas';
import { signIn } from '../../api/auth';
import { useFeatureConfig } from '../../api/config';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmailField from '../../components/form/EmailField';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import Stack from '../../components/Stack';
import useZodForm from '../../hooks/useZodForm';
import { useSession } from '../../stores/session';
import { emailField } from '../../utils/fieldSchemas';

const schema = z.object({ email: emailField, password: passwordField });

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const isExpired = useSession((session) => session.isExpired);
  const { hasSms = true, hasMail = true } = useFeatureConfig().data ?? {};
  const form = useZodForm(schema, { email: '', password: '' });

  return (
    <FormScreen
      title={t('auth.signIn')}
      form={form}
      submitLabel={t('auth.signIn')}
      errorFields={{ invalid_credentials: 'password' }}
      confirmsDiscard={false}
      onSubmit={signIn}
    >
      {(submit) => (
        <>
          <AuthIntro title={t('auth.signInTitle')} message={t('auth.signInMessage')} />
          {isExpired && <Banner icon="clock-outline" message={t('errors.unauthenticated')} />}
          <EmailField nextField="password" />
          <PasswordField returnKeyType="go" onSubmitEditing={submit} />
          <Stack gap="sm">
            {hasMail && (
              <Button
                variant="link"
                label={t('auth.forgotPassword')}
                onPress={() =>
                  navigation.navigate('PasswordReset', { email: form.getValues('email') })
                }
              />
            )}
            {hasSms && (
              <Button
                variant="outline"
                icon="cellphone-message"
                label={t('auth.signInBySms')}
                onPress={() => navigation.navigate('PhoneSignIn')}
              />
            )}
          </Stack>
        </>
      )}
    </FormScreen>
  );
}
