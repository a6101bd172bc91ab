import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import CityPicker, { formatCity } from '../CityPicker';
import SelectField from './SelectField';

/** The form value is a city `{ code, name, state }`, or null. */
export default function CityField({ name = 'city', label, hint }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function selectCity(city) {
    field.onChange(city);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={label ?? t('common.city')}
        hint={hint}
        icon="map-marker-outline"
        placeholder={t('common.searchCity')}
        valueLabel={field.value && formatCity(field.value)}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CityPicker onSelect={selectCity} onClose={() => setIsOpen(false)} />}
    </>
  );
}
