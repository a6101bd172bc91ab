import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLeaveStaff } from '../../api/partnerSettings';
import Button from '../../components/Button';
import useAction from '../../hooks/useAction';
import { confirmAction } from '../../stores/overlays';
import { useSession } from '../../stores/session';

export default function LeaveStaffButton({ partner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveStaff = useLeaveStaff(useSession((session) => session.userId));
  const leave = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('partnerSettings.staff.leaveTitle', { name: partner.name }),
      message: t('partnerSettings.staff.leaveMessage'),
      confirmLabel: t('partnerSettings.staff.confirmLeave'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveStaff.mutateAsync();
    navigation.popToTop();
  });
  return (
    <Button
      variant="link"
      label={t('partnerSettings.staff.leave')}
      isLoading={leaveStaff.isPending}
      onPress={leave.run}
    />
  );
}
