import { useTranslation } from 'react-i18next';

import ClubLogo from './ClubLogo';
import MembershipBadge from './MembershipBadge';
import DarkCard from '../../components/DarkCard';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

export default function ClubHero({ club }) {
  const { t } = useTranslation();
  return (
    <DarkCard hasGradient>
      <Row>
        <ClubLogo club={club} size={64} />
        <Stack grows gap="xs">
          <Text variant="subtitle">{t('clubs.members.count', { count: club.memberCount })}</Text>
          {club.membership && (
            <Row>
              <MembershipBadge club={club} />
            </Row>
          )}
        </Stack>
      </Row>
      <Text selectable tone="neutral">
        {club.description}
      </Text>
    </DarkCard>
  );
}
