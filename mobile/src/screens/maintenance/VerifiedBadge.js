import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Row from '../../components/Row';

export default function VerifiedBadge() {
  const { t } = useTranslation();
  return (
    <Row>
      <Badge tone="success" icon="check-decagram" label={t('maintenance.verified')} />
    </Row>
  );
}
