import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTrips } from '../../api/trips';
import SelectField from '../../components/form/SelectField';
import SearchPicker from '../../components/SearchPicker';
import { joinDetails } from '../../utils/bikes';
import { formatPlace } from '../../utils/places';
import { formatRouteDistance } from '../trips/routeText';

/** Chooses one of the rider's saved trips, or null, as the form value `name`. */
export default function TripField({ name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function selectOption({ trip }) {
    field.onChange(trip);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        icon="routes"
        label={t('rides.trip')}
        placeholder={t('rides.noTrip')}
        hint={t('rides.tripHint')}
        valueLabel={field.value && formatPlace(field.value.dest)}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TripPicker onSelect={selectOption} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function TripPicker(props) {
  const { t } = useTranslation();
  const query = useTrips();
  const options = query.data && [
    { id: 'none', trip: null, label: t('rides.noTrip'), detail: t('rides.noTripHint') },
    ...query.data.map((trip) => ({
      id: trip.id,
      trip,
      label: formatPlace(trip.dest),
      detail: joinDetails(
        t('trips.from', { place: formatPlace(trip.origin) }),
        formatRouteDistance(trip.chosenRoute.distanceKm),
      ),
    })),
  ];
  return <SearchPicker title={t('rides.trip')} query={{ ...query, data: options }} {...props} />;
}
