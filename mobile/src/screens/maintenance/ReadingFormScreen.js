import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import confirmKmJump from './confirmKmJump';
import DiscardItemButton from './DiscardItemButton';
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
import useZodForm from '../../hooks/useZodForm';
import { buildQueuedRecord, useLatestKm } from '../../offline/queuedRecords';
import { confirmAction, showToast } from '../../stores/overlays';
import { formatDate, getToday } from '../../utils/dates';
import { kmField, pastDateField } from '../../utils/fieldSchemas';
import { formatKm, formatNumber } from '../../utils/numbers';

const schema = z.object({ km: kmField, date: pastDateField });

/** Params: `bikeId`, and optionally the `reading` to correct or its `queuedItem`. */
export default function ReadingFormScreen({ route }) {
  const { t } = useTranslation();
  const { bikeId, queuedItem } = route.params;
  const reading = queuedItem ? buildQueuedRecord(queuedItem) : route.params.reading;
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
  const latestKm = useLatestKm(bike);
  const saveReading = useSaveReading(bike.id, reading);

  /** A lower reading does not lower the bike's km, which a rider who is fixing a typo expects. */
  function confirmKm(values) {
    const isNewLowerKm =
      !reading && values.km < latestKm.currentKm && values.date >= latestKm.currentKmDate;
    if (!isNewLowerKm) return confirmKmJump(latestKm, values);
    return confirmAction({
      title: t('maintenance.lowerKmTitle'),
      message: t('maintenance.lowerKmMessage', { km: formatKm(latestKm.currentKm) }),
      confirmLabel: t('maintenance.saveAnyway'),
    });
  }

  async function submitReading(values) {
    if (!(await confirmKm(values))) return;
    const { isSent } = await saveReading(values);
    haptics.playSuccess();
    showToast(t(isSent ? 'maintenance.readingSaved' : 'offline.savedOnDevice'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={bike.model}
      actions={
        reading?.queuedItem ? (
          <DiscardItemButton itemId={reading.id} />
        ) : (
          reading && <DeleteReadingButton reading={reading} />
        )
      }
      form={form}
      initialError={reading?.queuedItem?.error}
      onSubmit={submitReading}
    >
      <DarkCard hasGradient>
        <Stack gap="none">
          <Text variant="label" tone="neutral">
            {t('maintenance.kmOnDate', { date: formatDate(latestKm.currentKmDate) })}
          </Text>
          <Text variant="figure">{formatKm(latestKm.currentKm)}</Text>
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
