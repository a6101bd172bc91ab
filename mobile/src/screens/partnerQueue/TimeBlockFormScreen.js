import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { maskTime, parseTime } from './timeInput';
import { useCreateTimeBlock, useQueueSummary } from '../../api/partnerQueue';
import { useOwnPartner } from '../../api/partners';
import ChipBar from '../../components/ChipBar';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import useRecordId from '../../hooks/useRecordId';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { createIntegerField, createParsedField } from '../../utils/fieldSchemas';
import { formatTime } from '../../utils/slotTimes';
import DayStrip from '../bookings/DayStrip';

const MIN_DURATION_MIN = 5;
const MAX_DURATION_MIN = 24 * 60;
const DEFAULT_DURATION_MIN = 60;
const schema = z.object({
  date: z.string(),
  serviceId: z.string().nullable(),
  startTime: createParsedField(parseTime, 'partnerQueue.invalidTime'),
  durationMin: createIntegerField(
    MIN_DURATION_MIN,
    MAX_DURATION_MIN,
    'partnerQueue.invalidDuration',
  ),
  note: z.string().trim(),
});

/** Params: the `date` to preselect. */
export default function TimeBlockFormScreen({ route }) {
  const { t } = useTranslation();
  const services = useOwnPartner().data?.services ?? [];
  return (
    <RecordLoader query={useQueueSummary()} title={t('partnerQueue.blockTime')}>
      {(summary) => (
        <TimeBlockForm summary={summary} services={services} initialDate={route.params.date} />
      )}
    </RecordLoader>
  );
}

function buildDefaultValues({ today, utcOffsetMin }, date) {
  return {
    date,
    serviceId: null,
    startTime: date === today ? formatTime(Date.now(), utcOffsetMin) : '',
    durationMin: String(DEFAULT_DURATION_MIN),
    note: '',
  };
}

function TimeBlockForm({ summary, services, initialDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useZodForm(schema, buildDefaultValues(summary, initialDate));
  const { date, serviceId } = useWatch({ control: form.control });
  const blockId = useRecordId();
  const createBlock = useCreateTimeBlock();

  function selectService(value) {
    const service = services.find(({ id }) => id === value);
    form.setValue('serviceId', value);
    if (service) form.setValue('durationMin', String(service.durationMin));
  }

  async function submitBlock(values) {
    await createBlock.mutateAsync({ ...values, id: blockId });
    showToast(t('partnerQueue.blocked'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('partnerQueue.blockTime')}
      subtitle={summary.partnerName}
      form={form}
      errorFields={{ time_block_range: 'startTime', slot_taken: 'startTime' }}
      submitLabel={t('partnerQueue.block')}
      onSubmit={submitBlock}
    >
      <Field
        label={t('partnerQueue.blockScope')}
        hint={t(serviceId ? 'partnerQueue.walkInHint' : 'partnerQueue.wholeWorkshopHint')}
      >
        <ChipBar
          label={t('partnerQueue.blockScope')}
          options={[
            { value: null, label: t('partnerQueue.wholeWorkshop') },
            ...services.map((service) => ({ value: service.id, label: service.name })),
          ]}
          value={serviceId}
          onChange={selectService}
        />
      </Field>
      <Field label={t('bookings.day')}>
        <DayStrip
          days={summary.days.filter((day) => day.date >= summary.today)}
          today={summary.today}
          value={date}
          onChange={(value) => form.setValue('date', value)}
        />
      </Field>
      <Row wraps align="flex-start">
        <TextField
          grows
          selectTextOnFocus
          name="startTime"
          label={t('partnerQueue.startTime')}
          placeholder="14:30"
          inputMode="numeric"
          maxLength={5}
          mask={maskTime}
          nextField="durationMin"
        />
        <TextField
          grows
          selectTextOnFocus
          name="durationMin"
          label={t('partnerQueue.duration')}
          inputMode="numeric"
          maxLength={4}
          suffix="min"
          nextField="note"
        />
      </Row>
      <TextField
        name="note"
        label={t('partnerQueue.note')}
        placeholder={t('partnerQueue.notePlaceholder')}
      />
    </FormScreen>
  );
}
