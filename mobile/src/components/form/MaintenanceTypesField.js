import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import { MAINTENANCE_ICONS, MAINTENANCE_TYPES } from '../../utils/maintenance';
import ChoiceTile from '../ChoiceTile';
import Grid from '../Grid';
import Field from './Field';

/** The form value is the selected maintenance types, in the order of selection. */
export default function MaintenanceTypesField({ name, label, hint }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { field, fieldState } = useController({ name });
  const types = field.value;

  function toggleType(type) {
    haptics.playSelection();
    field.onChange(
      types.includes(type) ? types.filter((other) => other !== type) : [...types, type],
    );
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Grid columnCount={3}>
        {MAINTENANCE_TYPES.map((type) => (
          <ChoiceTile
            key={type}
            role="checkbox"
            icon={MAINTENANCE_ICONS[type]}
            label={t(`maintenance.types.${type}`)}
            isSelected={types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </Grid>
    </Field>
  );
}
