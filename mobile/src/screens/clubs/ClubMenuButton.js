import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLeaveClub } from '../../api/clubs';
import IconButton from '../../components/IconButton';
import useAction from '../../hooks/useAction';
import { chooseAction, confirmAction, showToast } from '../../stores/overlays';
import useReportContent from '../moderation/useReportContent';

export default function ClubMenuButton({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveClub = useLeaveClub(club.id, { closesScreen: true });
  const reportContent = useReportContent();

  async function offerTransfer() {
    const isConfirmed = await confirmAction({
      title: t('clubs.space.transferFirstTitle'),
      message: t('errors.club_admin_must_transfer'),
      confirmLabel: t('clubs.space.viewMembers'),
    });
    if (isConfirmed) navigation.setParams({ tab: 'members' });
  }

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: t('clubs.space.leaveTitle', { clubName: club.name }),
      message: t(club.isAdmin ? 'clubs.space.closeMessage' : 'clubs.space.leaveMessage'),
      confirmLabel: t(club.isAdmin ? 'clubs.space.close' : 'clubs.space.leave'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveClub.mutateAsync();
    navigation.goBack();
    showToast(t('clubs.space.left', { clubName: club.name }));
  }

  const openMenu = useAction(async () => {
    const choice = await chooseAction({
      title: club.name,
      actions: [
        club.isAdmin
          ? { value: 'edit', icon: 'pencil-outline', label: t('clubs.form.edit') }
          : { value: 'report', icon: 'flag-outline', label: t('clubs.space.report') },
        { value: 'rules', icon: 'text-box-check-outline', label: t('moderation.rules.title') },
        club.membership === 'member' && {
          value: 'leave',
          icon: 'logout',
          label: t('clubs.space.leave'),
          isDestructive: true,
        },
      ],
    });
    const needsSuccessor = club.isAdmin && club.memberCount > 1;
    if (choice === 'edit') navigation.navigate('ClubEditor', { clubId: club.id });
    if (choice === 'report') await reportContent({ targetType: 'club', targetId: club.id });
    if (choice === 'rules') navigation.navigate('CommunityRules');
    if (choice === 'leave') await (needsSuccessor ? offerTransfer() : confirmLeaving());
  });

  return (
    <IconButton icon="dots-horizontal" label={t('common.moreOptions')} onPress={openMenu.run} />
  );
}
