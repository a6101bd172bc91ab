import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { changePassword } from '../../api/accounts';
import Banner from '../../components/Banner';
import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { newPasswordField, passwordField } from '../auth/authSchemas';

const schema = z.object({ currentPassword: passwordField, newPassword: newPasswordField });

export default function PasswordFormScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { currentPassword: '', newPassword: '' });

  async function savePassword(values) {
    await changePassword(values);
    showToast(t('auth.passwordChanged'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('settings.changePassword')}
      form={form}
      errorFields={{ wrong_password: 'currentPassword' }}
      onSubmit={savePassword}
    >
      {(submit) => (
        <>
          <PasswordField
            name="currentPassword"
            label={t('settings.currentPassword')}
            nextField="newPassword"
          />
          <PasswordField
            isNew
            name="newPassword"
            label={t('auth.newPassword')}
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          <Banner tone="neutral" icon="devices" message={t('settings.passwordChangeEffect')} />
        </>
      )}
    </FormScreen>
  );
}
