import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import ApiError from './ApiError';
import { buildApiUrl, buildAuthHeaders, sendRequest } from './client';
import { uploadFiles } from './media';
import usePagedQuery from './usePagedQuery';
import useAdapters from '../hooks/useAdapters';
import useEnqueue from '../offline/useEnqueue';
import useQueuedItems from '../offline/useQueuedItems';
import { convertToCalendarDate } from '../utils/dates';
import { buildPlaceInput } from '../utils/places';

const CHECKINS_KEY = ['checkins'];

function buildPendingCheckin(queuedItem) {
  const { id, body, files, editRoute } = queuedItem;
  return {
    ...editRoute.params.place,
    // By the time the item is displayed, the rider may be somewhere else.
    isCurrentPosition: false,
    id,
    photo: files[0],
    caption: body.caption,
    date: convertToCalendarDate(new Date(body.at)),
    queuedItem,
  };
}

/**
 * `data` is an array of {@link import('./schema').CheckinPublic}, newest first. It starts with the
 * check-ins in the upload queue, each of which has its `queuedItem`.
 */
export function useCheckins() {
  const query = usePagedQuery({ queryKey: CHECKINS_KEY, route: 'GET /checkins' });
  const queuedItems = useQueuedItems('checkin');
  const data = useMemo(() => {
    if (queuedItems.length === 0) return query.data;
    const isStored = (checkin) => !queuedItems.some((item) => item.id === checkin.id);
    const pendingCheckins = queuedItems.map(buildPendingCheckin).reverse();
    return [...pendingCheckins, ...(query.data ?? []).filter(isStored)];
  }, [query.data, queuedItems]);
  return { ...query, data };
}

/** Reads the check-in from useCheckins, and fetches it only if the loaded pages lack it. */
export function useCheckin(checkinId) {
  const listQuery = useCheckins();
  const listedCheckin = listQuery.data?.find((checkin) => checkin.id === checkinId);
  const query = useQuery({
    queryKey: [...CHECKINS_KEY, checkinId],
    queryFn: () => sendRequest('GET /checkins/{checkinId}', { path: { checkinId } }),
    enabled: !listedCheckin,
    meta: { isPersisted: false },
  });
  return listedCheckin ? { ...listQuery, data: listedCheckin } : query;
}

/** Returns enqueueCheckin(checkin), which resolves like enqueue. `queuedItem` is the one edited. */
export function useEnqueueCheckin(queuedItem) {
  const enqueue = useEnqueue();
  return ({ id, photo, caption, place }) =>
    enqueue({
      kind: 'checkin',
      id,
      route: 'POST /checkins',
      body: {
        ...buildPlaceInput(place),
        caption,
        at: queuedItem?.body.at ?? new Date().toISOString(),
      },
      files: [photo],
      filesField: 'photoId',
      update: queuedItem && { route: 'PATCH /checkins/{checkinId}', path: { checkinId: id } },
      invalidates: [CHECKINS_KEY],
      editRoute: { name: 'CheckinForm', params: { place } },
    });
}

export function useUpdateCheckin(checkinId) {
  const queryClient = useQueryClient();
  const { uploads } = useAdapters();
  return useMutation({
    /** Without `place`, the stored place is kept. */
    async mutationFn({ photo, caption, place }) {
      const [photoId] = await uploadFiles(uploads, [photo]);
      const body = { photoId, caption, ...(place && buildPlaceInput(place)) };
      return sendRequest('PATCH /checkins/{checkinId}', { path: { checkinId }, body });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CHECKINS_KEY }),
  });
}

export function useDeleteCheckin(checkinId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest('DELETE /checkins/{checkinId}', { path: { checkinId } }),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: CHECKINS_KEY });
    },
  });
}

/** Returns the local URI of the stored photo, from which the server has removed all metadata. */
export async function downloadCheckinPhoto(sharing, { photo }) {
  const request = { url: buildApiUrl(photo.path), headers: buildAuthHeaders() };
  try {
    return await sharing.downloadFile({ ...request, name: `guidao-${photo.id}.jpg` });
  } catch (cause) {
    throw new ApiError({ code: 'network', message: `GET ${photo.path} failed: ${cause.message}` });
  }
}
