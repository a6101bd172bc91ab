import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import { chooseAction, showToast } from '../../stores/overlays';
import { buildGoogleMapsUrl, buildWazeUrl } from '../../utils/directions';

/** `partner` has `phone`, `lat` and `lng`. */
export default function usePartnerContact(partner) {
  const { t } = useTranslation();
  const { links } = useAdapters();

  function openUrl(url) {
    return links.openUrl(url).catch(() => showToast(t('partners.linkFailed'), 'danger'));
  }

  async function openDirections() {
    const url = await chooseAction({
      title: t('partners.directions'),
      actions: [
        { value: buildWazeUrl(partner), icon: 'waze', label: 'Waze' },
        { value: buildGoogleMapsUrl(partner), icon: 'google-maps', label: 'Google Maps' },
      ],
    });
    if (url) await openUrl(url);
  }

  return { openDirections, callPartner: () => openUrl(`tel:${partner.phone}`) };
}
