import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Row from '../../components/Row';
import usePartnerContact from '../partners/usePartnerContact';

export default function PartnerContactButtons({ partner }) {
  const { t } = useTranslation();
  const { callPartner, openDirections } = usePartnerContact(partner);
  return (
    <Row wraps gap="sm">
      <Button
        grows
        variant="outline"
        icon="navigation-variant-outline"
        label={t('bookings.directions')}
        onPress={openDirections}
      />
      <Button
        grows
        variant="outline"
        icon="phone-outline"
        label={t('bookings.call')}
        onPress={callPartner}
      />
    </Row>
  );
}
