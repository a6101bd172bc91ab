import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import CityField from '../../components/form/CityField';
import FilesField from '../../components/form/FilesField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import useZodForm from '../../hooks/useZodForm';
import { requiredChoice, requiredText } from '../../utils/fieldSchemas';

const ERROR_FIELDS = { club_name_taken: 'name' };

const clubSchema = z.object({
  name: requiredText.min(3, 'clubs.form.nameTooShort'),
  description: requiredText,
  city: requiredChoice,
  logos: z.array(z.any()),
});

/** `club` holds the initial values, and `children` go above the fields. See FormScreen. */
export default function ClubForm({ club, children, ...formProps }) {
  const { t } = useTranslation();
  const { name = '', description = '', city, logo } = club;
  const form = useZodForm(clubSchema, { name, description, city, logos: logo ? [logo] : [] });
  return (
    <FormScreen form={form} errorFields={ERROR_FIELDS} {...formProps}>
      {children}
      <TextField
        name="name"
        label={t('clubs.form.name')}
        maxLength={60}
        autoCapitalize="words"
        nextField="description"
      />
      <TextField
        multiline
        name="description"
        label={t('clubs.form.description')}
        placeholder={t('clubs.form.descriptionPlaceholder')}
        maxLength={500}
      />
      <CityField />
      <FilesField
        name="logos"
        label={t('clubs.form.logo')}
        hint={t('clubs.form.logoHint')}
        maxCount={1}
      />
    </FormScreen>
  );
}
