import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Row from '../../components/Row';

/** `name` tells a screen reader which request of a list the buttons decide. */
export default function DecisionButtons({ name, isApproving, isRejecting, onApprove, onReject }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button
        grows
        isCompact
        variant="outline"
        label={t('moderation.decision.reject')}
        aria-label={t('moderation.decision.rejectNamed', { name })}
        isLoading={isRejecting}
        isDisabled={isApproving}
        onPress={onReject}
      />
      <Button
        grows
        isCompact
        icon="check"
        label={t('moderation.decision.approve')}
        aria-label={t('moderation.decision.approveNamed', { name })}
        isLoading={isApproving}
        isDisabled={isRejecting}
        onPress={onApprove}
      />
    </Row>
  );
}
