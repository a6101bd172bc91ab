import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../api/accounts';
import SelectField from '../../components/form/SelectField';
import PermissionNotice from '../../components/PermissionNotice';
import useAdapters from '../../hooks/useAdapters';
import usePermission from '../../hooks/usePermission';
import { buildCityPlace, formatPlace } from '../../utils/places';
import usePlacePicker from '../trips/usePlacePicker';

/**
 * The form value `place`. With `isPrefilled` it is the device's position until the rider changes
 * it, or without a position the profile's city. Both are known offline.
 */
export default function PlaceField({ isPrefilled }) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const { resetField } = useFormContext();
  const { field, fieldState } = useController({ name: 'place' });
  const { choosePlace, picker, isLocating } = usePlacePicker();
  const { status } = usePermission('location');
  const profile = useProfile().data;
  const positionQuery = useQuery({
    queryKey: ['checkinPosition'],
    queryFn: () => location.getPosition(),
    enabled: isPrefilled && status === 'granted',
    gcTime: 0,
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
  const position = positionQuery.data;
  const usesDefault = isPrefilled && !fieldState.isDirty;

  useEffect(() => {
    if (!usesDefault) return;
    if (position) {
      resetField('place', { defaultValue: { ...position, isCurrentPosition: true } });
    } else if (profile) {
      const city = { code: profile.cityCode, name: profile.city, state: profile.state };
      resetField('place', { defaultValue: buildCityPlace(city) });
    }
  }, [position, profile, resetField, usesDefault]);

  function getHintKey() {
    if (isLocating || (usesDefault && positionQuery.isLoading)) return 'trips.place.locating';
    if (usesDefault && positionQuery.isError) return 'trips.place.positionFailed';
    return 'checkins.placeHint';
  }

  const label = t('checkins.place');
  return (
    <>
      <SelectField
        label={label}
        hint={t(getHintKey())}
        icon={field.value?.isCurrentPosition ? 'crosshairs-gps' : 'map-marker-outline'}
        placeholder={t('checkins.placePlaceholder')}
        valueLabel={field.value && formatPlace(field.value)}
        error={fieldState.error}
        onPress={() =>
          choosePlace({ title: label, mapCentre: field.value, onSelect: field.onChange })
        }
      />
      {status === 'denied' && <PermissionNotice name="location" />}
      {picker}
    </>
  );
}
