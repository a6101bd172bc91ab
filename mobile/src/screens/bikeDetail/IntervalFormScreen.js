import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useBike, useUpdateBike } from '../../api/bikes';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormScreen from '../../components/form/FormScreen';
import KmField from '../../components/form/KmField';
import TextField from '../../components/form/TextField';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import useZodForm from '../../hooks/useZodForm';
import { allowBlank, createIntegerField } from '../../utils/fieldSchemas';
import { MAINTENANCE_ICONS } from '../../utils/maintenance';
import { formatNumber } from '../../utils/numbers';

const schema = z
  .object({
    isEnabled: z.boolean(),
    km: allowBlank(createIntegerField(100, 200_000, 'health.kmRange')),
    months: allowBlank(createIntegerField(1, 120, 'health.monthsRange')),
  })
  .refine(({ km, months }) => km || months, { path: ['km'], message: 'health.limitRequired' });

function buildValues({ isEnabled, km, months }) {
  return { isEnabled, km: km ? formatNumber(km) : '', months: months ? String(months) : '' };
}

/** Returns the intervals that differ from their default, with `interval` applied to `type`. */
function buildOverrides(items, type, interval) {
  const overrides = {};
  for (const item of items) {
    const current = item.type === type ? interval : item.interval;
    if (Object.keys(current).some((key) => current[key] !== item.defaultInterval[key])) {
      overrides[item.type] = current;
    }
  }
  return overrides;
}

/** Params: `bikeId` and the maintenance `type`. */
export default function IntervalFormScreen({ route }) {
  const { t } = useTranslation();
  const { bikeId, type } = route.params;
  return (
    <RecordLoader query={useBike(bikeId)} title={t('health.editInterval')}>
      {(bike) => <IntervalForm bike={bike} type={type} />}
    </RecordLoader>
  );
}

function IntervalForm({ bike, type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = bike.health.items.find((candidate) => candidate.type === type);
  const form = useZodForm(schema, buildValues(item.interval));
  const { field: isEnabled } = useController({ control: form.control, name: 'isEnabled' });
  const updateBike = useUpdateBike(bike.id);

  async function saveInterval(interval) {
    await updateBike.mutateAsync({
      intervalOverrides: buildOverrides(bike.health.items, type, interval),
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('health.editInterval')}
      subtitle={bike.model}
      form={form}
      onSubmit={saveInterval}
    >
      <Card>
        <SwitchRow
          icon={MAINTENANCE_ICONS[type]}
          title={t(`maintenance.types.${type}`)}
          subtitle={t(isEnabled.value ? 'health.enabledMessage' : 'health.disabledMessage')}
          value={isEnabled.value}
          onChange={isEnabled.onChange}
        />
      </Card>
      <Row wraps align="flex-start">
        <KmField grows name="km" label={t('health.everyKm')} nextField="months" />
        <TextField
          grows
          name="months"
          label={t('health.everyMonths')}
          inputMode="numeric"
          maxLength={3}
          suffix={t('health.months')}
        />
      </Row>
      <Text variant="caption" tone="neutral">
        {t('health.intervalHint')}
      </Text>
      <Button
        variant="link"
        icon="restore"
        label={t('health.restoreDefault')}
        onPress={() => form.reset(buildValues(item.defaultInterval), { keepDefaultValues: true })}
      />
    </FormScreen>
  );
}
