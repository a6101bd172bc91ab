import { useNavigation } from '@react-navigation/native';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import confirmKmJump from './confirmKmJump';
import { buildEntryValues, buildNewEntry, entrySchema } from './entryFormValues';
import { useBike } from '../../api/bikes';
import { useSaveEntry } from '../../api/maintenance';
import Button from '../../components/Button';
import DateField from '../../components/form/DateField';
import FilesField from '../../components/form/FilesField';
import FormScreen from '../../components/form/FormScreen';
import KmField from '../../components/form/KmField';
import MaintenanceTypesField from '../../components/form/MaintenanceTypesField';
import MoneyField from '../../components/form/MoneyField';
import TextField from '../../components/form/TextField';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import SegmentedControl from '../../components/SegmentedControl';
import useAdapters from '../../hooks/useAdapters';
import useZodForm from '../../hooks/useZodForm';
import { buildQueuedRecord, useLatestKm } from '../../offline/queuedRecords';
import { showToast } from '../../stores/overlays';
import { formatDate } from '../../utils/dates';
import { formatKm } from '../../utils/numbers';

const ERROR_FIELDS = { km_lower_than_entry: 'km', km_higher_than_entry: 'km' };

/** Params: `bikeId`, and one of the `entry` to edit, its `queuedItem`, or a preselected `type`. */
export default function EntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { bikeId, queuedItem, type } = route.params;
  const entry = queuedItem ? buildQueuedRecord(queuedItem) : route.params.entry;
  const title = t(entry ? 'maintenance.editTitle' : 'maintenance.newTitle');
  return (
    <RecordLoader query={useBike(bikeId)} title={title}>
      {(bike) => <EntryForm title={title} bike={bike} entry={entry} type={type} />}
    </RecordLoader>
  );
}

function EntryForm({ title, bike, entry, type }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const latestKm = useLatestKm(bike);
  const form = useZodForm(entrySchema, buildEntryValues(entry ?? buildNewEntry(latestKm, type)));
  const saveEntry = useSaveEntry(bike.id, entry);

  async function submitEntry(values) {
    if (!(await confirmKmJump(latestKm, values))) return;
    const { isSent } = await saveEntry(values);
    haptics.playSuccess();
    showToast(t(isSent ? 'maintenance.saved' : 'offline.savedOnDevice'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={bike.model}
      form={form}
      errorFields={ERROR_FIELDS}
      initialError={entry?.queuedItem?.error}
      onSubmit={submitEntry}
    >
      <MaintenanceTypesField name="types" label={t('maintenance.whatWasDone')} />
      <Row wraps align="flex-start">
        <DateField grows name="date" label={t('maintenance.date')} nextField="km" />
        <KmField grows name="km" label={t('maintenance.km')} nextField="costBRL" />
      </Row>
      <ConflictLink bikeId={bike.id} />
      <MoneyField name="costBRL" label={t('maintenance.cost')} />
      <WorkshopFields />
      <FilesField acceptsPdf name="attachments" label={t('maintenance.invoices')} />
      <TextField
        multiline
        name="notes"
        label={t('maintenance.notes')}
        placeholder={t('maintenance.notesPlaceholder')}
        maxLength={2000}
      />
    </FormScreen>
  );
}

/** Opens the entry that the km conflicts with. */
function ConflictLink({ bikeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conflict = useFormState({ name: 'km' }).errors.km?.params;
  if (!conflict?.entryId) return null;
  return (
    <Button
      isCompact
      variant="outline"
      label={t('maintenance.viewConflict', {
        date: formatDate(conflict.date),
        km: formatKm(conflict.km),
      })}
      onPress={() => navigation.push('EntryDetail', { bikeId, entryId: conflict.entryId })}
    />
  );
}

function WorkshopFields() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'isAtWorkshop' });
  const options = [
    { value: false, label: t('maintenance.self') },
    { value: true, label: t('maintenance.workshop') },
  ];
  return (
    <>
      <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
      {field.value && (
        <TextField
          name="workshopName"
          label={t('maintenance.workshopName')}
          autoCapitalize="words"
        />
      )}
    </>
  );
}
