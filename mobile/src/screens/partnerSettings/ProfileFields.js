import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import PositionField from './PositionField';
import ChoiceTile from '../../components/ChoiceTile';
import CityField from '../../components/form/CityField';
import Field from '../../components/form/Field';
import TextField from '../../components/form/TextField';
import Grid from '../../components/Grid';
import { CATEGORY_ICONS, formatBusinessPhone, PARTNER_CATEGORIES } from '../../utils/partners';

/** The fields that the application and the profile share. `children` follow the name. */
export default function ProfileFields({ fieldAfterName, children }) {
  const { t } = useTranslation();
  const { field: category } = useController({ name: 'category' });
  const city = useWatch({ name: 'city' });
  return (
    <>
      <Field label={t('partners.category')}>
        <Grid columnCount={2} role="radiogroup">
          {PARTNER_CATEGORIES.map((value) => (
            <ChoiceTile
              key={value}
              icon={CATEGORY_ICONS[value]}
              label={t(`partners.categories.${value}`)}
              isSelected={value === category.value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </Grid>
      </Field>
      <TextField
        name="name"
        label={t('partnerSettings.profile.name')}
        autoCapitalize="words"
        nextField={fieldAfterName}
      />
      {children}
      <TextField
        name="phone"
        label={t('partnerSettings.profile.phone')}
        placeholder="(11) 98765-4321"
        inputMode="tel"
        autoComplete="tel"
        maxLength={20}
        mask={formatBusinessPhone}
        nextField="address"
      />
      <TextField
        name="address"
        label={t('partnerSettings.profile.address')}
        placeholder={t('partnerSettings.profile.addressPlaceholder')}
        autoComplete="street-address"
        autoCapitalize="words"
        maxLength={160}
      />
      <CityField />
      {city && <PositionField key={city.code} city={city} />}
    </>
  );
}
