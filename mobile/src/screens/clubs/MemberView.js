import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ApplicantsTab from './ApplicantsTab';
import ClubMenuButton from './ClubMenuButton';
import FeedTab from './FeedTab';
import MembersTab from './MembersTab';
import Button from '../../components/Button';
import { formatCity } from '../../components/CityPicker';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';

const TABS = { feed: FeedTab, members: MembersTab, pending: ApplicantsTab };

/** A club as seen by a member. Only the admin has the "pending" tab. */
export default function MemberView({ club, requestedTab, onChangeTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingLabel = club.pendingCount
    ? t('clubs.space.pendingTabWithCount', { pendingCount: club.pendingCount })
    : t('clubs.space.pendingTab');
  const tabOptions = [
    { value: 'feed', label: t('clubs.space.feedTab') },
    { value: 'members', label: t('clubs.space.membersTab') },
    club.isAdmin && { value: 'pending', label: pendingLabel },
  ].filter(Boolean);
  const tab = tabOptions.some(({ value }) => value === requestedTab) ? requestedTab : 'feed';
  const Tab = TABS[tab];

  return (
    <Screen
      isScrollable={false}
      title={club.name}
      subtitle={formatCity(club.city)}
      actions={<ClubMenuButton club={club} />}
      toolbar={<SegmentedControl options={tabOptions} value={tab} onChange={onChangeTab} />}
      footer={
        tab === 'feed' && (
          <Button
            icon="pencil-outline"
            label={t('clubs.post.new')}
            onPress={() => navigation.navigate('PostForm', { clubId: club.id })}
          />
        )
      }
    >
      <Tab club={club} />
    </Screen>
  );
}
