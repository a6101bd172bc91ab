import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import PinPicker from './PinPicker';
import CityPicker from '../../components/CityPicker';
import useAdapters from '../../hooks/useAdapters';
import usePermission from '../../hooks/usePermission';
import { chooseAction, showToast } from '../../stores/overlays';
import { buildCityPlace } from '../../utils/places';

/**
 * choosePlace({ title, mapCentre, onSelect }) asks for a city, the current position or a map pin.
 * The screen renders `picker`, and a PermissionNotice while `isLocationRefused`.
 */
export default function usePlacePicker() {
  const { t } = useTranslation();
  const { location, maps } = useAdapters();
  const permission = usePermission('location');
  const [request, setRequest] = useState(null);
  const [isLocating, setIsLocating] = useState(false);
  const [hasAskedForPosition, setHasAskedForPosition] = useState(false);

  async function selectPosition(onSelect) {
    const isGranted = await permission.request();
    setHasAskedForPosition(true);
    if (!isGranted) return;
    setIsLocating(true);
    try {
      onSelect({ ...(await location.getPosition()), isCurrentPosition: true });
    } catch {
      showToast(t('trips.place.positionFailed'), 'warning');
    } finally {
      setIsLocating(false);
    }
  }

  async function choosePlace(options) {
    const source = await chooseAction({
      title: options.title,
      actions: [
        { value: 'city', icon: 'magnify', label: t('common.searchCity') },
        { value: 'position', icon: 'crosshairs-gps', label: t('trips.place.usePosition') },
        maps.isAvailable && { value: 'pin', icon: 'map-outline', label: t('trips.place.usePin') },
      ],
    });
    if (source === 'position') await selectPosition(options.onSelect);
    else if (source) setRequest({ ...options, source });
  }

  function selectPlace(place) {
    request.onSelect(place);
    setRequest(null);
  }

  const pickerProps = { title: request?.title, onClose: () => setRequest(null) };
  const picker = (
    <>
      {request?.source === 'city' && (
        <CityPicker {...pickerProps} onSelect={(city) => selectPlace(buildCityPlace(city))} />
      )}
      {request?.source === 'pin' && (
        <PinPicker {...pickerProps} mapCentre={request.mapCentre} onSelect={selectPlace} />
      )}
    </>
  );
  const isLocationRefused = hasAskedForPosition && permission.status === 'denied';

  return { choosePlace, picker, isLocating, isLocationRefused };
}
