import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import useAdapters from './useAdapters';
import i18n from '../i18n';
import { confirmAction } from '../stores/overlays';

const buildKey = (name) => ['permission', name];

function confirmPrompt(name) {
  return confirmAction({
    title: i18n.t(`permissions.${name}.title`),
    message: i18n.t(`permissions.${name}.reason`),
    confirmLabel: i18n.t('common.continue'),
    cancelLabel: i18n.t('permissions.notNow'),
  });
}

function confirmSettings(name) {
  return confirmAction({
    title: i18n.t(`permissions.${name}.deniedTitle`),
    message: i18n.t(`permissions.${name}.deniedMessage`),
    confirmLabel: i18n.t('common.openSettings'),
    cancelLabel: i18n.t('permissions.notNow'),
  });
}

/**
 * `name` is "camera", "photos", "location" or "notifications". `status` is "granted",
 * "undetermined" (also while `isChecking`) or "denied", and is read again on return to the app.
 * request() explains and prompts, or offers Settings when denied, and resolves to whether the
 * permission is granted.
 */
export default function usePermission(name) {
  const { permissions } = useAdapters();
  const queryClient = useQueryClient();
  const { data: status = 'undetermined', isPending: isChecking } = useQuery({
    queryKey: buildKey(name),
    queryFn: () => permissions.getStatus(name),
    staleTime: 0,
    meta: { isPersisted: false },
  });

  const request = useCallback(async () => {
    let newStatus = await permissions.getStatus(name);
    if (newStatus === 'denied' && (await confirmSettings(name))) await permissions.openSettings();
    if (newStatus === 'undetermined' && (await confirmPrompt(name))) {
      newStatus = await permissions.request(name);
    }
    queryClient.setQueryData(buildKey(name), newStatus);
    return newStatus === 'granted';
  }, [name, permissions, queryClient]);

  return { status, isChecking, request, openSettings: permissions.openSettings };
}
