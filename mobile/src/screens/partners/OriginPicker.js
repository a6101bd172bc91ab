import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import CityPicker from '../../components/CityPicker';
import IconButton from '../../components/IconButton';
import { chooseAction } from '../../stores/overlays';

// `search` is the result of usePartnerSearch.

/** Renders `children(openPicker)`; the picker sets the city of `search`. */
export function SearchCityPicker({ search, children }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectCity(city) {
    search.selectCity(city);
    setIsOpen(false);
  }

  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && <CityPicker onSelect={selectCity} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function OriginButton({ search }) {
  const { t } = useTranslation();

  async function chooseOrigin(openPicker) {
    const choice = await chooseAction({
      title: t('partners.origin.title'),
      actions: [
        { value: 'device', icon: 'crosshairs-gps', label: t('partners.origin.useDevice') },
        { value: 'city', icon: 'city-variant-outline', label: t('partners.origin.chooseCity') },
      ],
    });
    if (choice === 'device') await search.selectDevice();
    if (choice === 'city') openPicker();
  }

  return (
    <SearchCityPicker search={search}>
      {(openPicker) => (
        <IconButton
          icon="map-marker-radius-outline"
          label={t('partners.origin.title')}
          onPress={() => chooseOrigin(openPicker)}
        />
      )}
    </SearchCityPicker>
  );
}

/** Says why the distances are from the centre of the user's city, and offers the next step. */
export function OriginBanner({ search }) {
  const { t } = useTranslation();
  const cause = search.fallbackCause;
  if (!cause) return null;
  const canAsk = cause === 'undetermined';
  return (
    <SearchCityPicker search={search}>
      {(openPicker) => (
        <Banner
          tone={canAsk ? 'accent' : 'warning'}
          icon={canAsk ? 'crosshairs-gps' : 'crosshairs-off'}
          message={t(`partners.origin.${cause}`)}
          action={
            canAsk
              ? { label: t('partners.origin.enable'), onPress: search.selectDevice }
              : { label: t('common.city'), onPress: openPicker }
          }
        />
      )}
    </SearchCityPicker>
  );
}
