import { useTranslation } from 'react-i18next';

import QueueItemCard from './QueueItemCard';
import Button from '../../components/Button';
import DarkCard from '../../components/DarkCard';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useIsOnline from '../../hooks/useIsOnline';
import { useQueueStore } from '../../offline/queueStore';

export default function SyncScreen() {
  const { t } = useTranslation();
  const { queue, items, progress } = useQueueStore();
  const sendAll = useAction(() => queue.retryAll());
  const hasItems = items.length > 0;

  return (
    <Screen
      title={t('offline.title')}
      showsConnection={!hasItems}
      footer={
        hasItems && (
          <Button
            icon="cloud-upload-outline"
            label={t('offline.sendNow')}
            isLoading={sendAll.isRunning || Object.keys(progress).length > 0}
            onPress={sendAll.run}
          />
        )
      }
    >
      {hasItems ? (
        <QueueSummary items={items} />
      ) : (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('offline.emptyTitle')}
          message={t('offline.emptyMessage')}
        />
      )}
      {items.map((item) => (
        <QueueItemCard key={item.id} item={item} progress={progress[item.id]} />
      ))}
    </Screen>
  );
}

function QueueSummary({ items }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const connectionHint = isOnline ? 'waiting' : 'offline';
  const hint = items.some((item) => item.error) ? 'rejected' : connectionHint;
  return (
    <DarkCard hasGradient>
      <Row>
        <Stack grows gap="none">
          <Text variant="label" tone="neutral">
            {t('offline.storedOnDevice')}
          </Text>
          <Text variant="figure">{t('offline.recordCount', { count: items.length })}</Text>
        </Stack>
        <IconTile
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
          tone="neutral"
          size={48}
        />
      </Row>
      <Text variant="caption" tone="neutral">
        {t(`offline.hints.${hint}`)}
      </Text>
    </DarkCard>
  );
}
