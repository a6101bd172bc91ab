import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Row from '../../components/Row';
import Stack from '../../components/Stack';

/** `name` tells a screen reader which request of a list the buttons decide. */
export default function DecisionButtons({ name, isApproving, isRejecting, onApprove, onReject }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Stack grows>
        <Button
          isCompact
          variant="outline"
          label={t('moderation.decision.reject')}
          aria-label={t('moderation.decision.rejectNamed', { name })}
          isLoading={isRejecting}
          isDisabled={isApproving}
          onPress={onReject}
        />
      </Stack>
      <Stack grows>
        <Button
          isCompact
          icon="check"
          label={t('moderation.decision.approve')}
          aria-label={t('moderation.decision.approveNamed', { name })}
          isLoading={isApproving}
          isDisabled={isRejecting}
          onPress={onApprove}
        />
      </Stack>
    </Row>
  );
}
