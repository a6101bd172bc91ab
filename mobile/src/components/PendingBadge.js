import { useTranslation } from 'react-i18next';

import Badge from './Badge';
import Row from './Row';
import { useQueueStore } from '../offline/queueStore';

const APPEARANCES = {
  waiting: { tone: 'warning', icon: 'cloud-clock-outline' },
  sending: { tone: 'accent', icon: 'cloud-upload-outline' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
};

/** Marks the record of a queue `item` as waiting, sending or rejected. */
export default function PendingBadge({ item }) {
  const { t } = useTranslation();
  const isSending = useQueueStore((state) => item.id in state.progress);
  const idleStatus = item.error ? 'rejected' : 'waiting';
  const status = isSending ? 'sending' : idleStatus;
  return (
    <Row>
      <Badge {...APPEARANCES[status]} label={t(`offline.statuses.${status}`)} />
    </Row>
  );
}
