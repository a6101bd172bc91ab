import ContentMenuButton from './ContentMenuButton';
import formatAge from './formatAge';
import RiderAvatar from './RiderAvatar';
import { useDeleteComment } from '../../api/posts';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

export default function CommentRow({ comment }) {
  const deleteComment = useDeleteComment();
  return (
    <Row align="flex-start">
      <RiderAvatar rider={comment.author} size={36} />
      <Stack grows gap="none">
        <Text variant="caption" tone="neutral">
          <Text variant="captionStrong">{comment.author.name}</Text>
          {` · ${formatAge(comment.createdAt)}`}
        </Text>
        <Text selectable>{comment.text}</Text>
      </Stack>
      <ContentMenuButton
        targetType="comment"
        content={comment}
        onDelete={deleteComment.mutateAsync}
      />
    </Row>
  );
}
