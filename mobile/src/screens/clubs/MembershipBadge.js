import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';

/** The rider's relation to `club`, if there is one. */
export default function MembershipBadge({ club }) {
  const { t } = useTranslation();
  if (club.isAdmin) {
    return <Badge icon="crown-outline" tone="accent" label={t('clubs.members.admin')} />;
  }
  if (club.membership === 'member') {
    return <Badge icon="check" tone="success" label={t('clubs.members.member')} />;
  }
  if (club.membership === 'pending') {
    return <Badge icon="clock-outline" tone="warning" label={t('clubs.space.requestSent')} />;
  }
  return null;
}
