import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { useProfile } from '../../api/accounts';
import { useNearbyPartners } from '../../api/partners';
import { formatCity } from '../../components/CityPicker';
import usePermission from '../../hooks/usePermission';
import { formatPartnerCity } from '../../utils/partners';

/** The city that the rider typed. Every partner list uses it until the app closes. */
export const useSearchCity = create(() => ({ city: null }));

/** Searches around the typed city, the device or the user's city, in that order of preference. */
export default function usePartnerSearch(filters) {
  const { t } = useTranslation();
  const city = useSearchCity((state) => state.city);
  const profile = useProfile().data;
  const permission = usePermission('location');
  const canLocate = permission.status === 'granted';
  const query = useNearbyPartners({ city, canLocate }, filters, {
    enabled: !permission.isChecking,
  });
  const position = query.data?.position ?? undefined;
  const usesDevice = canLocate && !city && (!query.data || Boolean(position));
  const cityLabel = city ? formatCity(city) : profile && formatPartnerCity(profile);

  async function selectDevice() {
    if (!(await permission.request())) return;
    useSearchCity.setState({ city: null });
    if (canLocate && !city) query.refetch();
  }

  return {
    query: { ...query, data: query.data?.items },
    position,
    originLabel: usesDevice ? t('partners.nearYou') : cityLabel,
    /** Why the search fell back to the user's city: "undetermined", "denied", "noFix" or null. */
    fallbackCause: city || usesDevice ? null : getFallbackCause(permission),
    selectDevice,
    selectCity: (newCity) => useSearchCity.setState({ city: newCity }),
  };
}

function getFallbackCause({ isChecking, status }) {
  if (isChecking) return null;
  return status === 'granted' ? 'noFix' : status;
}
