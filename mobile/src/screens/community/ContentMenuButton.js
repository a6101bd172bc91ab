import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import useAction from '../../hooks/useAction';
import { chooseAction, confirmAction, showToast } from '../../stores/overlays';
import { useSession } from '../../stores/session';
import useConfirmBlock from '../moderation/useConfirmBlock';
import useReportContent from '../moderation/useReportContent';

/**
 * The menu of a post or a comment; `targetType` says which `content` is.
 * `onDelete` receives its id. `onRemoved` runs once a deletion or a block has hidden it.
 */
export default function ContentMenuButton({ targetType, content, onDelete, onRemoved }) {
  const { t } = useTranslation();
  const isOwn = useSession((session) => session.userId === content.author.id);
  const reportContent = useReportContent();
  const confirmBlock = useConfirmBlock();
  const { name } = content.author;

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t(`clubs.content.${targetType}.deleteTitle`),
      message: t(`clubs.content.${targetType}.deleteMessage`),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete(content.id);
    onRemoved?.();
    showToast(t(`clubs.content.${targetType}.deleted`));
  }

  const openMenu = useAction(async () => {
    const choice = await chooseAction({
      title: t(`clubs.content.${targetType}.title`, { name }),
      actions: [
        !isOwn && { value: 'report', icon: 'flag-outline', label: t('moderation.report.action') },
        !isOwn && { value: 'block', icon: 'cancel', label: t('moderation.block.action', { name }) },
        content.canDelete && {
          value: 'delete',
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true,
        },
      ],
    });
    if (choice === 'report') await reportContent({ targetType, targetId: content.id });
    if (choice === 'block' && (await confirmBlock(content.author))) onRemoved?.();
    if (choice === 'delete') await confirmDeletion();
  });

  return (
    <IconButton
      isPlain
      icon="dots-horizontal"
      tone="neutral"
      label={t(`clubs.content.${targetType}.options`, { name })}
      onPress={openMenu.run}
    />
  );
}
