import { useTranslation } from 'react-i18next';

import CityField from '../../components/form/CityField';
import TextField from '../../components/form/TextField';

export default function ProfileFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" label={t('auth.name')} autoComplete="name" autoCapitalize="words" />
      <CityField />
    </>
  );
}
