import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DeleteFillButton from './DeleteFillButton';
import { buildFillValues, buildNewFillValues, fillSchema } from './fillFormValues';
import { useBike } from '../../api/bikes';
import { useFills, useSaveFill } from '../../api/fuel';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import DateField from '../../components/form/DateField';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import KmField from '../../components/form/KmField';
import MoneyField from '../../components/form/MoneyField';
import TextField from '../../components/form/TextField';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import useAdapters from '../../hooks/useAdapters';
import useZodForm from '../../hooks/useZodForm';
import { buildQueuedRecord, useLatestKm } from '../../offline/queuedRecords';
import { showToast } from '../../stores/overlays';
import { formatConsumption, parseLitres } from '../../utils/fuel';
import { formatKm, formatMoney, parseMoney } from '../../utils/numbers';
import confirmKmJump from '../maintenance/confirmKmJump';

const ERROR_FIELDS = { km_lower_than_fill: 'km', km_higher_than_fill: 'km' };
const FUEL_TYPES = ['gasoline', 'ethanol'];

/** Params: `bikeId`, and optionally the `fill` to edit or its `queuedItem`. */
export default function FuelFormScreen({ route }) {
  const { t } = useTranslation();
  const { bikeId, queuedItem } = route.params;
  const fill = queuedItem ? buildQueuedRecord(queuedItem) : route.params.fill;
  const title = t(fill ? 'fuel.editTitle' : 'fuel.newTitle');
  return (
    <RecordLoader query={useBike(bikeId)} title={title}>
      {(bike) => <FuelForm title={title} bike={bike} fill={fill} />}
    </RecordLoader>
  );
}

function describeSavedFill(t, { isSent, record }) {
  if (!isSent) return t('offline.savedOnDevice');
  return record.kmPerLitre
    ? t('fuel.savedWithConsumption', { consumption: formatConsumption(record.kmPerLitre) })
    : t('fuel.saved');
}

function FuelForm({ title, bike, fill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const latestKm = useLatestKm(bike);
  const lastFill = useFills(bike.id).data?.[0];
  const form = useZodForm(
    fillSchema,
    fill ? buildFillValues(fill) : buildNewFillValues(lastFill?.fuelType),
  );
  const saveFill = useSaveFill(bike.id, fill);
  const [isDeleted, setIsDeleted] = useState(false);

  // Closes after the render that turns confirmsDiscard off, so that edits raise no question.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  async function submitFill(values) {
    if (!(await confirmKmJump(latestKm, values))) return;
    const result = await saveFill(values);
    haptics.playSuccess();
    showToast(describeSavedFill(t, result));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={bike.model}
      actions={fill && <DeleteFillButton fill={fill} onDeleted={() => setIsDeleted(true)} />}
      confirmsDiscard={!isDeleted}
      form={form}
      errorFields={ERROR_FIELDS}
      initialError={fill?.queuedItem?.error}
      onSubmit={submitFill}
    >
      <Row wraps align="flex-start">
        <DateField grows name="date" label={t('maintenance.date')} nextField="km" />
        <KmField
          grows
          autoFocus={!fill}
          name="km"
          label={t('maintenance.odometer')}
          hint={t('fuel.latestKm', { km: formatKm(latestKm.currentKm) })}
          nextField="litres"
        />
      </Row>
      <AmountFields />
      <FuelTypeField />
      <TankFields />
    </FormScreen>
  );
}

function AmountFields() {
  const { t } = useTranslation();
  const [litresText, totalText] = useWatch({ name: ['litres', 'totalBRL'] });
  const litres = Number(parseLitres(litresText));
  const total = Number(parseMoney(totalText));
  const priceHint =
    litres > 0 && total > 0
      ? t('fuel.pricePerLitre', { price: formatMoney(total / litres) })
      : null;
  return (
    <Row wraps align="flex-start">
      <TextField
        grows
        name="litres"
        label={t('fuel.litres')}
        inputMode="decimal"
        maxLength={8}
        placeholder="0,00"
        suffix="L"
        nextField="totalBRL"
      />
      <MoneyField grows name="totalBRL" label={t('fuel.total')} hint={priceHint} />
    </Row>
  );
}

function FuelTypeField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'fuelType' });
  const options = FUEL_TYPES.map((value) => ({ value, label: t(`fuel.types.${value}`) }));
  return (
    <Field label={t('fuel.type')}>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

function TankFields() {
  const { t } = useTranslation();
  const { field: isFullTank } = useController({ name: 'isFullTank' });
  const { field: followsMissedFill } = useController({ name: 'followsMissedFill' });
  return (
    <Card>
      <SwitchRow
        title={t('fuel.fullTank')}
        subtitle={t(isFullTank.value ? 'fuel.fullTankHint' : 'fuel.partialHint')}
        value={isFullTank.value}
        onChange={isFullTank.onChange}
      />
      <Divider />
      <SwitchRow
        title={t('fuel.missedFill')}
        subtitle={t('fuel.missedFillHint')}
        value={followsMissedFill.value}
        onChange={followsMissedFill.onChange}
      />
    </Card>
  );
}
