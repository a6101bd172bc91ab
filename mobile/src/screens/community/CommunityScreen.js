import { useTranslation } from 'react-i18next';

import ClubRequestBanner from './ClubRequestBanner';
import CommunityList from './CommunityList';
import CommunityTiles from './CommunityTiles';
import OwnClubs from './OwnClubs';
import PostCard from './PostCard';
import useLiveCommunity from './useLiveCommunity';
import { useOwnClubs } from '../../api/clubs';
import { useFeed } from '../../api/posts';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import NotificationBell from '../notifications/NotificationBell';

export default function CommunityScreen({ navigation }) {
  const { t } = useTranslation();
  const clubs = useOwnClubs().data;
  const feed = useFeed();
  const joinedCount = clubs?.filter((club) => club.membership === 'member').length;
  const writePost = () => navigation.navigate('PostForm');
  useLiveCommunity();

  const emptyFeed =
    joinedCount > 0 ? (
      <EmptyState
        icon="forum-outline"
        title={t('clubs.feed.emptyTitle')}
        message={t('clubs.feed.emptyMessage')}
        action={{ label: t('clubs.post.writeFirst'), onPress: writePost }}
      />
    ) : (
      <EmptyState
        icon="account-group-outline"
        title={t('clubs.home.noClubsTitle')}
        message={t('clubs.home.noClubsMessage')}
        action={{ label: t('clubs.home.browse'), onPress: () => navigation.navigate('ClubSearch') }}
      />
    );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('clubs.home.title')}
      subtitle={
        joinedCount > 0
          ? t('clubs.home.clubCount', { count: joinedCount })
          : t('clubs.home.tagline')
      }
      actions={
        <>
          <NotificationBell />
          {joinedCount > 0 && (
            <IconButton icon="pencil-outline" label={t('clubs.post.new')} onPress={writePost} />
          )}
        </>
      }
    >
      <CommunityList
        query={feed}
        skeletonHeights={[96, 300]}
        header={
          <>
            <CommunityTiles />
            <ClubRequestBanner />
            {clubs?.length > 0 && <OwnClubs clubs={clubs} />}
            {feed.data?.length > 0 && <SectionHeading title={t('clubs.home.latestPosts')} />}
          </>
        }
        empty={emptyFeed}
        renderItem={({ item }) => <PostCard showsClub post={item} />}
      />
    </Screen>
  );
}
