import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import CommentComposer from './CommentComposer';
import CommentRow from './CommentRow';
import CommunityList from './CommunityList';
import PostCard from './PostCard';
import useLiveCommunity from './useLiveCommunity';
import { useComments, usePost } from '../../api/posts';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import Text from '../../components/Text';

/** Params: `postId`. */
export default function PostDetailScreen({ route }) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const comments = useComments(postId);
  const listRef = useRef(null);
  useLiveCommunity();

  return (
    <RecordLoader query={postQuery} title={t('clubs.post.title')}>
      {(post) => (
        <Screen
          isScrollable={false}
          title={t('clubs.post.title')}
          subtitle={post.clubName}
          footer={<CommentComposer postId={postId} onSent={() => listRef.current?.scrollToEnd()} />}
        >
          <CommunityList
            ref={listRef}
            query={comments}
            skeletonHeights={[64, 64]}
            header={
              <>
                <PostCard isDetail post={post} />
                <SectionHeading title={t('clubs.comments.title')} />
              </>
            }
            empty={<Text tone="neutral">{t('clubs.comments.empty')}</Text>}
            renderItem={({ item }) => <CommentRow comment={item} />}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}
