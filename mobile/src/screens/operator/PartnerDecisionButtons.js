import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDecidePartner } from '../../api/operator';
import Button from '../../components/Button';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { confirmAction, showToast } from '../../stores/overlays';

export default function PartnerDecisionButtons({ partner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { id: partnerId, name, status } = partner;
  const decidePartner = useDecidePartner(partnerId);
  const approvalKey = `operator.decisions.${status === 'suspended' ? 'reinstated' : 'approved'}`;
  const refusedStatus = status === 'pending' ? 'rejected' : 'suspended';

  const approve = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t(`${approvalKey}.title`, { name }),
      message: t('operator.approvalMessage'),
      confirmLabel: t('common.confirm'),
    });
    if (!isConfirmed) return;
    await decidePartner.mutateAsync({ status: 'approved' });
    haptics.playSuccess();
    showToast(t(`${approvalKey}.done`));
    navigation.goBack();
  });

  return (
    <Row wraps gap="sm">
      {status !== 'suspended' && (
        <Button
          grows
          variant="outline"
          label={t(`operator.decisions.${refusedStatus}.action`)}
          onPress={() =>
            navigation.navigate('PartnerDecisionForm', { partnerId, name, status: refusedStatus })
          }
        />
      )}
      {status !== 'approved' && (
        <Button
          grows
          label={t(`${approvalKey}.action`)}
          isLoading={decidePartner.isPending}
          onPress={approve.run}
        />
      )}
    </Row>
  );
}
