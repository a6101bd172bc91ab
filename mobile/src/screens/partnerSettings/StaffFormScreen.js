import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import useFinishEditing from './useFinishEditing';
import { useAddStaffMember } from '../../api/partnerSettings';
import EmailField from '../../components/form/EmailField';
import FormScreen from '../../components/form/FormScreen';
import useZodForm from '../../hooks/useZodForm';
import { requiredText } from '../../utils/fieldSchemas';

const staffSchema = z.object({ contact: requiredText });
const ERROR_FIELDS = { staff_account_not_found: 'contact', already_staff: 'contact' };

export default function StaffFormScreen() {
  const { t } = useTranslation();
  const form = useZodForm(staffSchema, { contact: '' });
  const addMember = useAddStaffMember();
  const finishEditing = useFinishEditing();

  async function saveValues(values) {
    const { name } = await addMember.mutateAsync(values);
    finishEditing(t('partnerSettings.staff.added', { name }));
  }

  return (
    <FormScreen
      form={form}
      title={t('partnerSettings.staff.add')}
      submitLabel={t('partnerSettings.staff.confirmAdd')}
      errorFields={ERROR_FIELDS}
      onSubmit={saveValues}
    >
      {(submit) => (
        <EmailField
          autoFocus
          name="contact"
          label={t('partnerSettings.staff.contact')}
          hint={t('partnerSettings.staff.contactHint')}
          autoComplete="off"
          onSubmitEditing={submit}
        />
      )}
    </FormScreen>
  );
}
