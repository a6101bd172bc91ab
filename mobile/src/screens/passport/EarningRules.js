import { useTranslation } from 'react-i18next';

import { REASON_ICONS } from './passportIcons';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import { formatPointChange } from '../../utils/points';

export default function EarningRules({ rules }) {
  const { t } = useTranslation();
  return rules.map(({ reason, points, limit }) => (
    <ListRow
      key={reason}
      accessible
      icon={REASON_ICONS[reason]}
      title={t(`passport.reasons.${reason}`)}
      subtitle={t(`passport.earningRules.${reason}`, { limit })}
      trailing={<Badge tone="success" label={formatPointChange(points)} />}
    />
  ));
}
