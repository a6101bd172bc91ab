import { useTranslation } from 'react-i18next';

import MemberMenuButton from './MemberMenuButton';
import { useClubMembers } from '../../api/clubs';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import SectionHeading from '../../components/SectionHeading';
import { useSession } from '../../stores/session';
import { convertToCalendarDate, formatMonth } from '../../utils/dates';
import CommunityList from '../community/CommunityList';
import RiderAvatar from '../community/RiderAvatar';

export default function MembersTab({ club }) {
  const { t } = useTranslation();
  return (
    <CommunityList
      query={useClubMembers(club.id, 'member')}
      skeletonHeights={[78, 78, 78]}
      header={<SectionHeading title={t('clubs.members.count', { count: club.memberCount })} />}
      renderItem={({ item }) => <MemberCard club={club} member={item} />}
    />
  );
}

function MemberCard({ club, member }) {
  const { t } = useTranslation();
  const isViewer = useSession((session) => session.userId === member.id);
  const month = formatMonth(convertToCalendarDate(new Date(member.joinedAt)));
  return (
    <Card>
      <ListRow
        leading={<RiderAvatar rider={member} />}
        title={isViewer ? t('clubs.members.you', { name: member.name }) : member.name}
        subtitle={t('clubs.members.since', { month })}
        trailing={
          <Row gap="none">
            {member.isAdmin && <Badge tone="accent" label={t('clubs.members.admin')} />}
            {!isViewer && <MemberMenuButton club={club} member={member} />}
          </Row>
        }
      />
    </Card>
  );
}
