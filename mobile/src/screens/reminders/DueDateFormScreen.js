import { useNavigation } from '@react-navigation/native';
import { addYears } from 'date-fns';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { describeDeadline } from './describeDeadline';
import { belongsToBike, DUE_DATE_ICONS, findDueDate } from './dueDateKinds';
import ReminderNotice from './ReminderNotice';
import useLatestDueDates from './useLatestDueDates';
import { useBike } from '../../api/bikes';
import { useDeleteDueDate, useSaveDueDate } from '../../api/reminders';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DateField from '../../components/form/DateField';
import FormScreen from '../../components/form/FormScreen';
import IconButton from '../../components/IconButton';
import RecordLoader from '../../components/RecordLoader';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import useZodForm from '../../hooks/useZodForm';
import useDiscardItem from '../../offline/useDiscardItem';
import { confirmAction, showToast } from '../../stores/overlays';
import { convertToCalendarDate, convertToLocalDate, formatDate } from '../../utils/dates';
import { dateField } from '../../utils/fieldSchemas';

const schema = z.object({
  date: dateField.refine(
    (date) => date >= '2000-01-01' && date <= '2099-12-31',
    'validation.dateTooOld',
  ),
});

/** Params: the `kind` of document, and `bikeId` unless it is the CNH. */
export default function DueDateFormScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const bikeId = belongsToBike(kind) ? route.params.bikeId : null;
  return (
    <RecordLoader query={useLatestDueDates()} title={t(`reminders.kinds.${kind}`)}>
      {(dueDates) => (
        <DueDateForm
          key={`${bikeId}:${kind}`}
          kind={kind}
          bikeId={bikeId}
          dueDate={findDueDate(dueDates, kind, bikeId)}
        />
      )}
    </RecordLoader>
  );
}

function DueDateForm({ kind, bikeId, dueDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const bike = useBike(bikeId).data;
  const form = useZodForm(schema, { date: dueDate ? formatDate(dueDate.date) : '' });
  const saveDueDate = useSaveDueDate(dueDate?.queuedItem);
  const [isDeleted, setIsDeleted] = useState(false);
  const deadline = dueDate && describeDeadline(dueDate.date);

  async function submitDueDate({ date }) {
    const { isSent } = await saveDueDate({ kind, bikeId, date });
    haptics.playSuccess();
    showToast(t(isSent ? 'reminders.saved' : 'offline.savedOnDevice'));
    navigation.goBack();
  }

  function fillNextYear() {
    const date = convertToCalendarDate(addYears(convertToLocalDate(dueDate.date), 1));
    form.setValue('date', formatDate(date), { shouldDirty: true, shouldValidate: true });
  }

  // Closes after the render that turns confirmsDiscard off, so that edits raise no question.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <FormScreen
      form={form}
      title={t(`reminders.kinds.${kind}`)}
      subtitle={bike && `${bike.brand} ${bike.model}`}
      actions={dueDate && <DeleteButton dueDate={dueDate} onDeleted={() => setIsDeleted(true)} />}
      confirmsDiscard={!isDeleted}
      initialError={dueDate?.queuedItem?.error}
      onSubmit={submitDueDate}
    >
      <Banner
        icon={DUE_DATE_ICONS[kind]}
        tone={deadline?.tone ?? 'neutral'}
        title={deadline?.label}
        message={t(`reminders.kindHints.${kind}`)}
      />
      <DateField
        allowsFuture
        name="date"
        label={t('reminders.dueDate')}
        hint={t('reminders.dueDateHint')}
      />
      {dueDate && belongsToBike(kind) && (
        <Button
          variant="outline"
          icon="calendar-refresh-outline"
          label={t('reminders.renew')}
          onPress={fillNextYear}
        />
      )}
      <ReminderNotice />
    </FormScreen>
  );
}

function DeleteButton({ dueDate, onDeleted }) {
  const { t } = useTranslation();
  const deleteDueDate = useDeleteDueDate(dueDate.id);
  const discardItem = useDiscardItem(dueDate.queuedItem?.id, onDeleted);
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('reminders.deleteTitle'),
      message: t('reminders.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDueDate.mutateAsync();
    onDeleted();
    showToast(t('reminders.deleted'));
  });
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('reminders.delete')}
      onPress={dueDate.queuedItem ? discardItem : confirmDeletion.run}
    />
  );
}
