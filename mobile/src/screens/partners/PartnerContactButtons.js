import { useTranslation } from 'react-i18next';

import usePartnerContact from './usePartnerContact';
import Button from '../../components/Button';
import Row from '../../components/Row';

export default function PartnerContactButtons({ partner, isCompact }) {
  const { t } = useTranslation();
  const { callPartner, openDirections } = usePartnerContact(partner);
  return (
    <Row wraps gap="sm">
      <Button
        grows
        isCompact={isCompact}
        variant="outline"
        icon="navigation-variant-outline"
        label={t('partners.directions')}
        onPress={openDirections}
      />
      <Button
        grows
        isCompact={isCompact}
        variant="outline"
        icon="phone-outline"
        label={t('partners.call')}
        onPress={callPartner}
      />
    </Row>
  );
}
