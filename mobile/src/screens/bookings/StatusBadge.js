import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import { STATUS_TONES } from '../../utils/bookings';

export default function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`bookings.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
