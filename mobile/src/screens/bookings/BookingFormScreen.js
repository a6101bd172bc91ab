import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import ServiceField from './ServiceField';
import SlotField from './SlotField';
import { useBikes } from '../../api/bikes';
import { useCreateBooking, useSlotCalendar } from '../../api/bookings';
import { usePartner } from '../../api/partners';
import Banner from '../../components/Banner';
import ChipBar from '../../components/ChipBar';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import QueryView from '../../components/QueryView';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import useAdapters from '../../hooks/useAdapters';
import useIsOnline from '../../hooks/useIsOnline';
import useRecordId from '../../hooks/useRecordId';
import useZodForm from '../../hooks/useZodForm';
import { showToast } from '../../stores/overlays';
import { joinDetails } from '../../utils/bikes';
import { formatBookingSlot } from '../../utils/bookings';
import { requiredChoice } from '../../utils/fieldSchemas';
import { formatDayAndTime } from '../../utils/slotTimes';

const schema = z.object({
  bikeId: requiredChoice,
  serviceId: requiredChoice,
  slotStart: z.any().refine(Boolean, 'bookings.slotRequired'),
});
const LOST_SLOT_CODES = ['slot_taken', 'slot_unavailable'];

/** Params: `partnerId`; `bikeId`, and `serviceId` or `maintenanceType`, preselect their fields. */
export default function BookingFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const partnerQuery = usePartner(route.params.partnerId);
  const bikesQuery = useBikes();
  const title = t('bookings.formTitle');

  function renderContent(partner, bikes) {
    if (partner.services.length > 0 && bikes.length > 0) {
      return <BookingForm partner={partner} bikes={bikes} preselection={route.params} />;
    }
    return (
      <Screen title={title} subtitle={partner.name}>
        {partner.services.length === 0 ? (
          <EmptyState
            icon="calendar-remove-outline"
            title={t('bookings.noServicesTitle')}
            message={t('bookings.noServicesMessage')}
          />
        ) : (
          <EmptyState
            icon="motorbike"
            title={t('bookings.noBikeTitle')}
            message={t('bookings.noBikeMessage')}
            action={{ label: t('garage.add'), onPress: () => navigation.navigate('BikeForm') }}
          />
        )}
      </Screen>
    );
  }

  return (
    <RecordLoader query={partnerQuery} title={title}>
      {(partner) => (
        <RecordLoader query={bikesQuery} title={title}>
          {(bikes) => renderContent(partner, bikes)}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}

function findInitialService(services, { serviceId, maintenanceType }) {
  if (services.length === 1) return services[0];
  if (serviceId) return services.find((service) => service.id === serviceId);
  // A due oil change preselects the oil change, not the full service that includes one.
  return services
    .filter((service) => service.maintenanceTypes.includes(maintenanceType))
    .sort((first, second) => first.maintenanceTypes.length - second.maintenanceTypes.length)[0];
}

/** After a lost response, a retry returns the first booking even if the form has changed. */
function isEarlierRequest(booking, values) {
  return Object.entries(values).some(([name, value]) => booking[name] !== value);
}

function BookingForm({ partner, bikes, preselection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const isOnline = useIsOnline();
  // The preselected bike comes first, where its chip is visible without scrolling.
  const initialBike = bikes.find((bike) => bike.id === preselection.bikeId) ?? bikes[0];
  const orderedBikes = [initialBike, ...bikes.filter((bike) => bike !== initialBike)];
  const form = useZodForm(schema, {
    bikeId: initialBike.id,
    serviceId: findInitialService(partner.services, preselection)?.id ?? null,
    slotStart: null,
  });
  const { bikeId, serviceId, slotStart } = useWatch({ control: form.control });
  const calendarQuery = useSlotCalendar(serviceId);
  const bookingId = useRecordId();
  const createBooking = useCreateBooking();
  const slotLabel =
    slotStart && calendarQuery.data && formatDayAndTime(slotStart, calendarQuery.data.utcOffsetMin);

  async function submitBooking(values) {
    try {
      const booking = await createBooking.mutateAsync({ ...values, id: bookingId });
      if (isEarlierRequest(booking, values)) {
        showToast(t('bookings.alreadySent', { slot: formatBookingSlot(booking) }), 'warning');
      } else {
        haptics.playSuccess();
      }
      navigation.replace('BookingDetail', { bookingId: booking.id });
    } catch (error) {
      if (LOST_SLOT_CODES.includes(error.code)) form.setValue('slotStart', null);
      throw error;
    }
  }

  return (
    <FormScreen
      title={t('bookings.formTitle')}
      subtitle={partner.name}
      form={form}
      confirmsDiscard={false}
      submitLabel={joinDetails(t('bookings.book'), slotLabel)}
      onSubmit={submitBooking}
    >
      {!isOnline && <Banner icon="cloud-off-outline" message={t('bookings.needsConnection')} />}
      <Field label={t('bookings.bike')}>
        <ChipBar
          label={t('bookings.bike')}
          options={orderedBikes.map((bike) => ({
            value: bike.id,
            label: bike.model,
            icon: 'motorbike',
          }))}
          value={bikeId}
          onChange={(value) => form.setValue('bikeId', value)}
        />
      </Field>
      <ServiceField services={partner.services} />
      {serviceId && (
        <QueryView query={calendarQuery} skeletonHeights={[100, 160]}>
          {(calendar) => <SlotField calendar={calendar} />}
        </QueryView>
      )}
    </FormScreen>
  );
}
