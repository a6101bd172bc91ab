import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DeadlineRow from './DeadlineRow';
import { describeDeadline } from './describeDeadline';
import { DUE_DATE_ICONS, DUE_DATE_KINDS, findDueDate } from './dueDateKinds';
import useLatestDueDates from './useLatestDueDates';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import PendingBadge from '../../components/PendingBadge';
import QueryView from '../../components/QueryView';
import Stack from '../../components/Stack';
import { formatDate } from '../../utils/dates';

export default function DueDatesCard({ bikeId }) {
  return (
    <QueryView query={useLatestDueDates()} skeletonHeights={[260]}>
      {(dueDates) => (
        <Card>
          {DUE_DATE_KINDS.map((kind) => (
            <DueDateRow
              key={kind}
              kind={kind}
              bikeId={bikeId}
              dueDate={findDueDate(dueDates, kind, bikeId)}
            />
          ))}
        </Card>
      )}
    </QueryView>
  );
}

function DueDateRow({ kind, bikeId, dueDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = {
    icon: DUE_DATE_ICONS[kind],
    title: t(`reminders.kinds.${kind}`),
    onPress: () => navigation.navigate('DueDateForm', { bikeId, kind }),
  };
  if (!dueDate) {
    return (
      <ListRow
        {...rowProps}
        tone="neutral"
        subtitle={t('reminders.addDueDate')}
        trailing={<Icon name="plus" tone="accent" />}
      />
    );
  }
  return (
    <Stack gap="xs">
      <DeadlineRow
        {...rowProps}
        deadline={describeDeadline(dueDate.date)}
        detail={t('reminders.dueOn', { date: formatDate(dueDate.date) })}
      />
      {dueDate.queuedItem && <PendingBadge item={dueDate.queuedItem} />}
    </Stack>
  );
}
