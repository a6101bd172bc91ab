import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useQueueStore } from '../offline/queueStore';
import { useConnection } from '../stores/connection';
import { radii, spacing, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { joinDetails } from '../utils/bikes';

/** Returns `{ icon, tone, label }`, or null when there is nothing to report. */
function describeStatus(t, { isConnected, isServerReachable }, items) {
  const rejectedCount = items.filter((item) => item.error).length;
  if (rejectedCount > 0) {
    const label = t('offline.rejectedCount', { count: rejectedCount });
    return { icon: 'alert-circle-outline', tone: 'danger', label };
  }
  const pendingLabel = items.length > 0 && t('offline.pendingCount', { count: items.length });
  if (!isConnected || !isServerReachable) {
    const label = joinDetails(
      t(isConnected ? 'offline.noServer' : 'offline.noSignal'),
      pendingLabel,
    );
    return { icon: 'cloud-off-outline', tone: 'neutral', label };
  }
  return pendingLabel
    ? { icon: 'cloud-upload-outline', tone: 'neutral', label: pendingLabel }
    : null;
}

/** One line about the connection and the upload queue. With queued items, it opens Sync. */
export default function SyncIndicator({ showsQueue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tones } = useTheme();
  const backgroundItems = useQueueStore(
    useShallow(({ items, awaitedIds }) =>
      items.filter((item) => showsQueue && !awaitedIds.includes(item.id)),
    ),
  );
  const status = describeStatus(t, useConnection(), backgroundItems);
  if (!status) return null;

  const { icon, tone, label } = status;
  const style = [styles.indicator, { backgroundColor: tones[tone].surface }];
  const content = (
    <>
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="captionStrong" tone={tone} aria-live="polite" style={styles.label}>
        {label}
      </Text>
    </>
  );
  if (backgroundItems.length === 0) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      hitSlop={spacing.sm}
      style={style}
      onPress={() => navigation.navigate('Sync')}
    >
      {content}
      <Icon name="chevron-right" tone={tone} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  label: { flex: 1 },
});
