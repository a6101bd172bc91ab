import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ContentMenuButton from './ContentMenuButton';
import formatAge from './formatAge';
import PostPhoto from './PostPhoto';
import RiderAvatar from './RiderAvatar';
import { useDeletePost, useSetLike } from '../../api/posts';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { joinDetails } from '../../utils/bikes';

const PREVIEW_LINE_COUNT = 6;

/** In a list, the text is shortened and opens the post. `isDetail` is for the post's own screen. */
export default function PostCard({ post, showsClub, isDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletePost = useDeletePost();
  const openPost = () => navigation.navigate('PostDetail', { postId: post.id });

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<RiderAvatar rider={post.author} />}
        title={post.author.name}
        subtitle={joinDetails(showsClub && post.clubName, formatAge(post.createdAt))}
        trailing={
          <ContentMenuButton
            targetType="post"
            content={post}
            onDelete={deletePost.mutateAsync}
            onRemoved={isDetail ? navigation.goBack : undefined}
          />
        }
      />
      {post.text !== '' && isDetail && <Text selectable>{post.text}</Text>}
      {post.text !== '' && !isDetail && (
        <Touchable onPress={openPost}>
          <Text numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</Text>
        </Touchable>
      )}
      {post.photo && <PostPhoto photo={post.photo} author={post.author} />}
      <Row wraps gap="none" style={styles.reactions}>
        <LikeButton post={post} />
        {!isDetail && (
          <Reaction
            icon="comment-outline"
            tone="neutral"
            text={
              post.commentCount > 0
                ? t('clubs.comments.count', { count: post.commentCount })
                : t('clubs.comments.add')
            }
            onPress={openPost}
          />
        )}
      </Row>
    </Card>
  );
}

function LikeButton({ post }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const setLike = useSetLike();
  const toggleLike = useAction(async () => {
    haptics.playSelection();
    await setLike.mutateAsync({ postId: post.id, isLiked: !post.isLiked });
  });
  return (
    <Reaction
      role="checkbox"
      aria-checked={post.isLiked}
      icon={post.isLiked ? 'heart' : 'heart-outline'}
      tone={post.isLiked ? 'accent' : 'neutral'}
      text={
        post.likeCount > 0
          ? t('clubs.post.likeCount', { count: post.likeCount })
          : t('clubs.post.like')
      }
      onPress={toggleLike.run}
    />
  );
}

function Reaction({ icon, tone, text, ...props }) {
  return (
    <Touchable aria-label={text} style={styles.reaction} {...props}>
      <Icon name={icon} tone={tone} />
      <Text variant="captionStrong" tone={tone}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  reactions: { marginTop: -spacing.xs },
  reaction: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.lg,
  },
});
