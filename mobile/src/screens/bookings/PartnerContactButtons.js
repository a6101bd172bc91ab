import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { chooseAction } from '../../stores/overlays';
import { buildGoogleMapsUrl, buildWazeUrl } from '../../utils/directions';

export default function PartnerContactButtons({ partner }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const callPartner = useAction(() => links.openUrl(`tel:${partner.phone}`));
  const openDirections = useAction(async () => {
    const url = await chooseAction({
      title: t('bookings.directions'),
      message: partner.address,
      actions: [
        { value: buildWazeUrl(partner), icon: 'waze', label: 'Waze' },
        { value: buildGoogleMapsUrl(partner), icon: 'google-maps', label: 'Google Maps' },
      ],
    });
    if (url) await links.openUrl(url);
  });

  return (
    <Row wraps gap="sm">
      <Button
        grows
        variant="outline"
        icon="navigation-variant-outline"
        label={t('bookings.directions')}
        onPress={openDirections.run}
      />
      <Button
        grows
        variant="outline"
        icon="phone-outline"
        label={t('bookings.call')}
        onPress={callPartner.run}
      />
    </Row>
  );
}
