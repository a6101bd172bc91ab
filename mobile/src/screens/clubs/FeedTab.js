import { useTranslation } from 'react-i18next';

import ClubHero from './ClubHero';
import { useClubPosts } from '../../api/posts';
import EmptyState from '../../components/EmptyState';
import Stack from '../../components/Stack';
import CommunityList from '../community/CommunityList';
import PostCard from '../community/PostCard';
import RidesEntry from '../rides/RidesEntry';

export default function FeedTab({ club }) {
  const { t } = useTranslation();
  return (
    <CommunityList
      query={useClubPosts(club.id)}
      skeletonHeights={[150, 300]}
      header={
        <Stack>
          <ClubHero club={club} />
          <RidesEntry clubId={club.id} />
        </Stack>
      }
      empty={
        <EmptyState
          icon="forum-outline"
          title={t('clubs.feed.emptyTitle')}
          message={t('clubs.feed.emptyMessage')}
        />
      }
      renderItem={({ item }) => <PostCard post={item} />}
    />
  );
}
