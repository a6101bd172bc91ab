import { useTranslation } from 'react-i18next';

import { useBike } from '../../api/bikes';
import { useDeleteEntry, useEntry } from '../../api/maintenance';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DarkCard from '../../components/DarkCard';
import Divider from '../../components/Divider';
import FileGrid from '../../components/FileGrid';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import Stat from '../../components/Stat';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import { confirmAction, showToast } from '../../stores/overlays';
import { formatDate } from '../../utils/dates';
import { formatEntryTypes, MAINTENANCE_ICONS } from '../../utils/maintenance';
import { formatKm, formatMoney } from '../../utils/numbers';

/** Params: `bikeId` and `entryId`. */
export default function EntryDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bikeId, entryId } = route.params;
  const bike = useBike(bikeId).data;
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
        <Screen
          title={t('maintenance.title')}
          subtitle={bike?.model}
          actions={
            <IconButton
              icon="trash-can-outline"
              label={t('maintenance.delete')}
              onPress={confirmDeletion.run}
            />
          }
          footer={
            <Button
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigation.push('EntryForm', { bikeId, entry })}
            />
          }
          onRefresh={entryQuery.refetch}
        >
          <EntrySummary entry={entry} />
          <Card>
            <ListRow
              icon={entry.workshopName ? 'store-outline' : 'account-wrench-outline'}
              title={entry.workshopName ?? t('maintenance.self')}
              subtitle={t('maintenance.doneBy')}
            />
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
      )}
    </RecordLoader>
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
