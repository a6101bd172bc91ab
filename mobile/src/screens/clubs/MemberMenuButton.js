import { useTranslation } from 'react-i18next';

import { useRemoveMember, useTransferAdmin } from '../../api/clubs';
import IconButton from '../../components/IconButton';
import useAction from '../../hooks/useAction';
import { chooseAction, confirmAction, showToast } from '../../stores/overlays';
import useConfirmBlock from '../moderation/useConfirmBlock';

export default function MemberMenuButton({ club, member }) {
  const { t } = useTranslation();
  const removeMember = useRemoveMember(club.id);
  const transferAdmin = useTransferAdmin(club.id);
  const confirmBlock = useConfirmBlock();
  const { name } = member;

  async function confirmTransfer() {
    const isConfirmed = await confirmAction({
      title: t('clubs.members.transferTitle', { name }),
      message: t('clubs.members.transferMessage'),
      confirmLabel: t('clubs.members.transfer'),
    });
    if (!isConfirmed) return;
    await transferAdmin.mutateAsync(member.id);
    showToast(t('clubs.members.transferred', { name }));
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('clubs.members.removeTitle', { name }),
      message: t('clubs.members.removeMessage'),
      confirmLabel: t('clubs.members.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember.mutateAsync(member.id);
    showToast(t('clubs.members.removed', { name }));
  }

  const openMenu = useAction(async () => {
    const choice = await chooseAction({
      title: name,
      actions: [
        club.isAdmin && {
          value: 'transfer',
          icon: 'crown-outline',
          label: t('clubs.members.transfer'),
        },
        { value: 'block', icon: 'cancel', label: t('moderation.block.action', { name }) },
        club.isAdmin && {
          value: 'remove',
          icon: 'account-remove-outline',
          label: t('clubs.members.remove'),
          isDestructive: true,
        },
      ],
    });
    if (choice === 'transfer') await confirmTransfer();
    if (choice === 'block') await confirmBlock(member);
    if (choice === 'remove') await confirmRemoval();
  });

  return (
    <IconButton
      isPlain
      icon="dots-horizontal"
      tone="neutral"
      label={t('clubs.members.options', { name })}
      onPress={openMenu.run}
    />
  );
}
