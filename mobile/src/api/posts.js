import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { ALWAYS_STALE, COMMUNITY_KEY, useCommunityMutation } from './community';
import { uploadFiles } from './media';
import usePagedQuery from './usePagedQuery';
import useAdapters from '../hooks/useAdapters';

const POSTS_KEY = [...COMMUNITY_KEY, 'posts'];
const LISTS_KEY = [...POSTS_KEY, 'list'];
const buildPostKey = (postId) => [...POSTS_KEY, 'detail', postId];

/** `data` is an array of {@link import('./schema').PostPublic} from all of the rider's clubs. */
export function useFeed() {
  return usePagedQuery({ queryKey: [...LISTS_KEY, 'feed'], route: 'GET /me/feed' });
}

/** `data` is an array of {@link import('./schema').PostPublic}. */
export function useClubPosts(clubId) {
  return usePagedQuery({
    queryKey: [...LISTS_KEY, clubId],
    route: 'GET /clubs/{clubId}/posts',
    path: { clubId },
    ...ALWAYS_STALE,
  });
}

/** Starts from the copy in a loaded list, so the post opens without a wait. */
export function usePost(postId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildPostKey(postId),
    queryFn: () => sendRequest('GET /posts/{postId}', { path: { postId } }),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: LISTS_KEY })
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap((page) => page.items)
        .find((post) => post.id === postId),
    ...ALWAYS_STALE,
  });
}

/** `data` is an array of {@link import('./schema').PostCommentPublic}, oldest first. */
export function useComments(postId) {
  return usePagedQuery({
    queryKey: [...COMMUNITY_KEY, 'comments', postId],
    route: 'GET /posts/{postId}/comments',
    path: { postId },
    query: { limit: 50 },
    ...ALWAYS_STALE,
  });
}

export function useCreatePost() {
  const { uploads } = useAdapters();
  return useCommunityMutation(async ({ id, clubId, text, photos }) => {
    const [photoId] = await uploadFiles(uploads, photos);
    const body = { id, text, photoId };
    return sendRequest('POST /clubs/{clubId}/posts', { path: { clubId }, body });
  });
}

/** Takes the post id per call, because a list may recycle the row during the confirmation. */
export function useDeletePost() {
  return useCommunityMutation(
    (postId) => sendRequest('DELETE /posts/{postId}', { path: { postId } }),
    {
      closesScreen: true,
    },
  );
}

export function useCreateComment(postId) {
  return useCommunityMutation((body) =>
    sendRequest('POST /posts/{postId}/comments', { path: { postId }, body }),
  );
}

/** Takes the comment id. */
export function useDeleteComment() {
  return useCommunityMutation((commentId) =>
    sendRequest('DELETE /comments/{commentId}', { path: { commentId } }),
  );
}

function setCachedLike(queryClient, postId, isLiked) {
  function updatePost(post) {
    if (post?.id !== postId || post.isLiked === isLiked) return post;
    return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
  }
  const updatePage = (page) => ({ ...page, items: page.items.map(updatePost) });
  queryClient.setQueryData(buildPostKey(postId), updatePost);
  queryClient.setQueriesData(
    { queryKey: LISTS_KEY },
    (list) => list && { ...list, pages: list.pages.map(updatePage) },
  );
}

/** Takes `{ postId, isLiked }`. Every list shows the change at once; a failure reverts it. */
export function useSetLike() {
  const queryClient = useQueryClient();
  return useMutation({
    // Sends quick taps in order.
    scope: { id: 'likes' },
    mutationFn: ({ postId, isLiked }) =>
      sendRequest(isLiked ? 'PUT /posts/{postId}/like' : 'DELETE /posts/{postId}/like', {
        path: { postId },
      }),
    async onMutate({ postId, isLiked }) {
      // A refetch that started before the tap would overwrite the change.
      const isLoaded = (query) => query.state.data !== undefined;
      await queryClient.cancelQueries({ queryKey: POSTS_KEY, predicate: isLoaded });
      setCachedLike(queryClient, postId, isLiked);
    },
    onError: (_error, { postId, isLiked }) => setCachedLike(queryClient, postId, !isLiked),
  });
}
