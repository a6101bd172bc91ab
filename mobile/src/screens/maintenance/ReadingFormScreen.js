import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import confirmKmJump from './confirmKmJump';
import { useBike } from '../../api/bikes';
import { useDeleteReading, useSaveReading } from '../../api/readings';
import DarkCard from '../../components/DarkCard';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import KmField from '../../components/form/KmField';
import IconButton from '../../components/IconButton';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import useRecordId from '../../hooks/useRecordId';
import useZodForm from '../../hooks/useZodForm';
import { confirmAction, showToast } from '../../stores/overlays';
import { formatDate, getToday } from '../../utils/dates';
import { kmField, pastDateField } from '../../utils/fieldSchemas';
import { formatKm, formatNumber } from '../../utils/numbers';

const schema = z.object({ km: kmField, date: pastDateField });

/** Params: `bikeId`, and optionally the `reading` to correct. */
export default function ReadingFormScreen({ route }) {
  const { t } = useTranslation();
  const { bikeId, reading } = route.params;
  const title = t(reading ? 'maintenance.editReading' : 'maintenance.updateKm');
  return (
    <RecordLoader query={useBike(bikeId)} title={title}>
      {(bike) => <ReadingForm title={title} bike={bike} reading={reading} />}
    </RecordLoader>
  );
}

function ReadingForm({ title, bike, reading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const form = useZodForm(schema, {
    km: reading ? formatNumber(reading.km) : '',
    date: formatDate(reading?.date ?? getToday()),
  });
  const newReadingId = useRecordId();
  const saveReading = useSaveReading(bike.id, reading?.id);

  /** A lower reading does not lower the bike's km, which a rider who is fixing a typo expects. */
  function confirmKm(values) {
    const isNewLowerKm =
      !reading && values.km < bike.currentKm && values.date >= bike.currentKmDate;
    if (!isNewLowerKm) return confirmKmJump(bike, values);
    return confirmAction({
      title: t('maintenance.lowerKmTitle'),
      message: t('maintenance.lowerKmMessage', { km: formatKm(bike.currentKm) }),
      confirmLabel: t('maintenance.saveAnyway'),
    });
  }

  async function submitReading(values) {
    if (!(await confirmKm(values))) return;
    await saveReading.mutateAsync({ ...values, id: newReadingId });
    haptics.playSuccess();
    showToast(t('maintenance.readingSaved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={bike.model}
      actions={reading && <DeleteReadingButton reading={reading} />}
      form={form}
      onSubmit={submitReading}
    >
      <DarkCard hasGradient>
        <Stack gap="none">
          <Text variant="label" tone="neutral">
            {t('maintenance.kmOnDate', { date: formatDate(bike.currentKmDate) })}
          </Text>
          <Text variant="figure">{formatKm(bike.currentKm)}</Text>
        </Stack>
      </DarkCard>
      <Row wraps align="flex-start">
        <KmField grows autoFocus={!reading} name="km" label={t('maintenance.odometer')} />
        <DateField grows name="date" label={t('maintenance.date')} />
      </Row>
    </FormScreen>
  );
}

function DeleteReadingButton({ reading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteReading = useDeleteReading(reading.id);
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('maintenance.deleteReadingTitle'),
      message: t('maintenance.deleteReadingMessage', { km: formatKm(reading.km) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteReading.mutateAsync();
    navigation.goBack();
  });
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('maintenance.deleteReading')}
      onPress={confirmDeletion.run}
    />
  );
}
