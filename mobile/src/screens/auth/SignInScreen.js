import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import AuthIntro from './AuthIntro';
import { signIn } from '../../api/accounts';
import Banner from '../../components/Banner';
import EmailField from '../../components/form/EmailField';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import useZodForm from '../../hooks/useZodForm';
import { useSession } from '../../stores/session';
import { emailField } from '../../utils/fieldSchemas';

const schema = z.object({ email: emailField, password: z.string().min(1, 'validation.required') });

export default function SignInScreen() {
  const { t } = useTranslation();
  const isExpired = useSession((session) => session.isExpired);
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
        </>
      )}
    </FormScreen>
  );
}
