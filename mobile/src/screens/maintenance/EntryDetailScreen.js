import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DiscardItemButton from './DiscardItemButton';
import VerifiedBadge from './VerifiedBadge';
import { useBike } from '../../api/bikes';
import { useDeleteEntry, useEntry } from '../../api/maintenance';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DarkCard from '../../components/DarkCard';
import Divider from '../../components/Divider';
import FileGrid from '../../components/FileGrid';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import PendingBadge from '../../components/PendingBadge';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import Stat from '../../components/Stat';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import { translateError } from '../../i18n/translateError';
import { useQueuedRecords } from '../../offline/queuedRecords';
import { confirmAction, showToast } from '../../stores/overlays';
import { formatDate } from '../../utils/dates';
import { formatEntryTypes, MAINTENANCE_ICONS } from '../../utils/maintenance';
import { formatKm, formatMoney } from '../../utils/numbers';

/** Params: `bikeId` and `entryId`, of a stored or a queued entry. */
export default function EntryDetailScreen({ route }) {
  const { bikeId, entryId } = route.params;
  const queuedEntry = useQueuedRecords('entry', bikeId).find((entry) => entry.id === entryId);
  return queuedEntry ? (
    <QueuedEntry entry={queuedEntry} />
  ) : (
    <StoredEntry bikeId={bikeId} entryId={entryId} />
  );
}

function QueuedEntry({ entry }) {
  const { queuedItem } = entry;
  return (
    <EntryView
      entry={entry}
      actions={<DiscardItemButton itemId={entry.id} />}
      notice={
        queuedItem.error ? (
          <Banner tone="danger" message={translateError(queuedItem.error)} />
        ) : (
          <PendingBadge item={queuedItem} />
        )
      }
    />
  );
}

function StoredEntry({ bikeId, entryId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entryQuery = useEntry(bikeId, entryId);
  const deleteEntry = useDeleteEntry(bikeId, entryId);

  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('maintenance.deleteTitle'),
      message: t('maintenance.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteEntry.mutateAsync();
    navigation.goBack();
    showToast(t('maintenance.deleted'));
  });

  return (
    <RecordLoader query={entryQuery} title={t('maintenance.title')}>
      {(entry) => (
        <EntryView
          entry={entry}
          actions={
            <IconButton
              icon="trash-can-outline"
              label={t('maintenance.delete')}
              onPress={confirmDeletion.run}
            />
          }
          onRefresh={entryQuery.refetch}
        />
      )}
    </RecordLoader>
  );
}

function EntryView({ entry, notice, ...screenProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bikeId } = entry;
  const bike = useBike(bikeId).data;
  return (
    <Screen
      title={t('maintenance.title')}
      subtitle={bike?.model}
      footer={
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.push('EntryForm', { bikeId, entry })}
        />
      }
      {...screenProps}
    >
      {notice}
      <EntrySummary entry={entry} />
      <Card>
        <ListRow
          icon={entry.workshopName ? 'store-outline' : 'account-wrench-outline'}
          title={entry.workshopName ?? t('maintenance.self')}
          subtitle={t('maintenance.doneBy')}
        />
        {entry.isVerified && <VerifiedBadge />}
        {entry.notes !== '' && (
          <>
            <Divider />
            <Text selectable>{entry.notes}</Text>
          </>
        )}
      </Card>
      <SectionHeading title={t('maintenance.invoices')} />
      {entry.attachments.length > 0 ? (
        <FileGrid files={entry.attachments} />
      ) : (
        <Text tone="neutral">{t('maintenance.noAttachments')}</Text>
      )}
    </Screen>
  );
}

function EntrySummary({ entry }) {
  const { t } = useTranslation();
  return (
    <DarkCard>
      <Row>
        <Stack grows gap="none">
          <Text variant="subtitle">{formatEntryTypes(entry)}</Text>
          {entry.costBRL && (
            <Text variant="figure" tone="accent">
              {formatMoney(entry.costBRL)}
            </Text>
          )}
        </Stack>
        <IconTile icon={MAINTENANCE_ICONS[entry.type]} size={56} />
      </Row>
      <Divider />
      <Row>
        <Stat label={t('maintenance.date')} value={formatDate(entry.date)} />
        <Stat label={t('maintenance.km')} value={formatKm(entry.km)} />
      </Row>
    </DarkCard>
  );
}
