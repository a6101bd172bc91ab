import { useTranslation } from 'react-i18next';

import NotificationRow from './NotificationRow';
import openNotificationTarget from './openNotificationTarget';
import {
  useMarkAllRead,
  useMarkRead,
  useNotifications,
  useUnreadCount,
} from '../../api/notifications';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import PermissionNotice from '../../components/PermissionNotice';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import usePermission from '../../hooks/usePermission';

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const permission = usePermission('notifications');
  const markRead = useMarkRead();
  const markAllRead = useAction(useMarkAllRead().mutateAsync);
  const newest = notifications.data?.[0];

  function openNotification(notification) {
    if (!notification.isRead) markRead.mutate(notification.id);
    openNotificationTarget(navigation, notification);
  }

  return (
    <Screen
      isScrollable={false}
      title={t('notifications.title')}
      subtitle={unreadCount > 0 && t('notifications.unreadCount', { count: unreadCount })}
      actions={
        newest &&
        unreadCount > 0 && (
          <IconButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            disabled={markAllRead.isRunning}
            onPress={() => markAllRead.run(newest.id)}
          />
        )
      }
    >
      <QueryList
        query={notifications}
        skeletonHeights={[96, 96, 96]}
        header={permission.status === 'granted' ? null : <PermissionNotice name="notifications" />}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('notifications.findWorkshop'),
              icon: 'wrench-outline',
              onPress: () => openNotificationTarget(navigation, { screen: 'Workshops' }),
            }}
          />
        }
      />
    </Screen>
  );
}
