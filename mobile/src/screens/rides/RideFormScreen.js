import { parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatRideTime, getRideDate } from './rideTimes';
import TripField from './TripField';
import { useCreateRide, useUpdateRide } from '../../api/rides';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Row from '../../components/Row';
import useAdapters from '../../hooks/useAdapters';
import useRecordId from '../../hooks/useRecordId';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { formatDate } from '../../utils/dates';
import { createParsedField, dateField, requiredText } from '../../utils/fieldSchemas';
import { maskTime, parseTime } from '../partnerQueue/timeInput';

const schema = z.object({
  title: requiredText,
  date: dateField,
  time: createParsedField(parseTime, 'rides.invalidTime'),
  meetingPoint: requiredText,
  notes: z.string().trim(),
  trip: z.any(),
});

const ERROR_FIELDS = { ride_start_out_of_range: 'date', ride_trip_missing: 'trip' };
const BLANK_VALUES = { title: '', date: '', time: '', meetingPoint: '', notes: '', trip: null };

function buildFormValues(ride) {
  const { title, meetingPoint, notes, trip } = ride;
  const date = formatDate(getRideDate(ride));
  return { title, date, time: formatRideTime(ride), meetingPoint, notes, trip };
}

/** The ride's own copy of a trip has no id, so `tripId` is omitted and the server keeps it. */
function buildBody({ date, time, trip, ...fields }) {
  return {
    ...fields,
    startsAt: parseISO(`${date}T${time}`).toISOString(),
    tripId: trip && trip.id,
  };
}

/** Params: `clubId`, and optionally the `ride` to edit. */
export default function RideFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { clubId, ride } = route.params;
  const form = useZodForm(schema, ride ? buildFormValues(ride) : BLANK_VALUES);
  const newRideId = useRecordId();
  const createRide = useCreateRide(clubId);
  const updateRide = useUpdateRide(ride?.id);

  async function submitRide(values) {
    const body = buildBody(values);
    if (ride) await updateRide.mutateAsync(body);
    else await createRide.mutateAsync({ ...body, id: newRideId });
    haptics.playSuccess();
    showToast(t(ride ? 'rides.updated' : 'rides.posted'));
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(ride ? 'rides.edit' : 'rides.new')}
      submitLabel={t(ride ? 'common.save' : 'rides.post')}
      errorFields={ERROR_FIELDS}
      onSubmit={submitRide}
    >
      <TextField
        name="title"
        label={t('rides.name')}
        placeholder={t('rides.namePlaceholder')}
        nextField="date"
      />
      <Row wraps align="flex-start">
        <DateField grows allowsFuture name="date" label={t('rides.date')} nextField="time" />
        <TextField
          grows
          name="time"
          label={t('rides.time')}
          placeholder="07:30"
          inputMode="numeric"
          maxLength={5}
          mask={maskTime}
          nextField="meetingPoint"
        />
      </Row>
      <TextField
        name="meetingPoint"
        label={t('rides.meetingPoint')}
        placeholder={t('rides.meetingPointPlaceholder')}
        maxLength={160}
      />
      <TripField name="trip" />
      <TextField
        multiline
        name="notes"
        label={t('rides.notes')}
        placeholder={t('rides.notesPlaceholder')}
        maxLength={1000}
      />
    </FormScreen>
  );
}
