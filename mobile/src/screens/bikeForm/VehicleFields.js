import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FipePicker from './FipePicker';
import Banner from '../../components/Banner';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import Row from '../../components/Row';
import { formatModelYear, joinDetails } from '../../utils/bikes';
import { formatMonth } from '../../utils/dates';
import { formatWholeMoney } from '../../utils/numbers';

/** Brand, model and year: chosen from the FIPE table, or typed when the table cannot supply them. */
export default function VehicleFields() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const source = useWatch({ name: 'source' });
  const { field, fieldState } = useController({ name: 'vehicle' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const vehicle = field.value;

  function selectVehicle(selected) {
    setValue('source', 'fipe', { shouldDirty: true });
    field.onChange(selected);
    setIsPickerOpen(false);
  }

  function enterManually(chosenNames) {
    setValue('source', 'manual', { shouldDirty: true });
    Object.entries(chosenNames).forEach(([name, text]) => text && setValue(name, text));
    setIsPickerOpen(false);
  }

  return (
    <>
      {source === 'fipe' ? (
        <SelectField
          label={t('bike.vehicle')}
          icon="motorbike"
          placeholder={t('bike.searchFipe')}
          valueLabel={
            vehicle &&
            joinDetails(`${vehicle.brand} ${vehicle.model}`, formatModelYear(vehicle.year))
          }
          hint={
            vehicle?.quote &&
            t('bike.fipeHint', {
              value: formatWholeMoney(vehicle.quote.valueBRL),
              month: formatMonth(vehicle.quote.referenceMonth),
            })
          }
          error={fieldState.error}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <>
          <Banner
            tone="accent"
            icon="chart-line"
            message={t('bike.manualNotice')}
            action={{ label: t('bike.searchShort'), onPress: () => setIsPickerOpen(true) }}
          />
          <Row wraps align="flex-start">
            <TextField
              grows
              name="brand"
              label={t('bike.brand')}
              autoCapitalize="words"
              nextField="year"
            />
            <TextField
              grows
              name="year"
              label={t('bike.year')}
              inputMode="numeric"
              maxLength={4}
              nextField="model"
            />
          </Row>
          <TextField
            name="model"
            label={t('bike.model')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </>
      )}
      {isPickerOpen && (
        <FipePicker
          onSelect={selectVehicle}
          onEnterManually={enterManually}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
