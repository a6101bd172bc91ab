import { useTranslation } from 'react-i18next';

import ProfileFields from './ProfileFields';
import { applicationSchema, buildProfileValues } from './profileFormValues';
import useFinishEditing from './useFinishEditing';
import { useOwnPartner } from '../../api/partners';
import { useSubmitApplication } from '../../api/partnerSettings';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';
import { formatAlphanumericCnpj } from '../../utils/partners';

/** Opens from ApplicationScreen, which has loaded any earlier application. */
export default function ApplicationFormScreen() {
  const { t } = useTranslation();
  const form = useZodForm(applicationSchema, buildProfileValues(useOwnPartner().data ?? null));
  const submitApplication = useSubmitApplication();
  const finishEditing = useFinishEditing();

  async function sendApplication(application) {
    await submitApplication.mutateAsync(application);
    finishEditing(t('partnerSettings.application.sent'));
  }

  return (
    <FormScreen
      form={form}
      title={t('partnerSettings.application.formTitle')}
      submitLabel={t('partnerSettings.application.send')}
      onSubmit={sendApplication}
    >
      <ProfileFields fieldAfterName="cnpj">
        <TextField
          name="cnpj"
          label="CNPJ"
          placeholder="00.000.000/0000-00"
          hint={t('partnerSettings.application.cnpjHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={24}
          mask={formatAlphanumericCnpj}
          nextField="phone"
        />
      </ProfileFields>
    </FormScreen>
  );
}
