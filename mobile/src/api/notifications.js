import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import usePagedQuery from './usePagedQuery';

const NOTIFICATIONS_KEY = ['notifications'];

export function refreshNotifications(queryClient) {
  return queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}

/** `data` is an array of {@link import('./schema').NotificationPublic}, newest first. */
export function useNotifications() {
  return usePagedQuery({ queryKey: [...NOTIFICATIONS_KEY, 'list'], route: 'GET /notifications' });
}

export function useUnreadCount() {
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unreadCount'],
    queryFn: () => sendRequest('GET /notifications/unread-count'),
  });
  return data?.count ?? 0;
}

export function useMarkRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationId) =>
      sendRequest('POST /notifications/{notificationId}/read', { path: { notificationId } }),
    onSuccess: () => refreshNotifications(queryClient),
  });
}

/** Marks the notification with `throughId`, and every older one. */
export function useMarkAllRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (throughId) => sendRequest('POST /notifications/read', { body: { throughId } }),
    onSuccess: () => refreshNotifications(queryClient),
  });
}
