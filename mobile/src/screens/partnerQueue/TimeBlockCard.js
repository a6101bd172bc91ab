import { useTranslation } from 'react-i18next';

import { useDeleteTimeBlock } from '../../api/partnerQueue';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import useAction from '../../hooks/useAction';
import { confirmAction } from '../../stores/overlays';
import { joinDetails } from '../../utils/bikes';
import { formatTime } from '../../utils/slotTimes';

export default function TimeBlockCard({ block }) {
  const { t } = useTranslation();
  const deleteBlock = useDeleteTimeBlock(block.id);
  const range = [block.startsAt, block.endsAt]
    .map((instant) => formatTime(instant, block.utcOffsetMin))
    .join(' – ');
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('partnerQueue.releaseTitle'),
      message: t('partnerQueue.releaseMessage', { range }),
      confirmLabel: t('partnerQueue.confirmRelease'),
    });
    if (isConfirmed) await deleteBlock.mutateAsync();
  });

  return (
    <Card>
      <ListRow
        icon="calendar-lock-outline"
        tone="neutral"
        title={range}
        subtitle={joinDetails(block.serviceName ?? t('partnerQueue.wholeWorkshop'), block.note)}
        trailing={
          <IconButton
            isPlain
            icon="trash-can-outline"
            label={t('partnerQueue.release', { range })}
            onPress={confirmDeletion.run}
          />
        }
      />
    </Card>
  );
}
