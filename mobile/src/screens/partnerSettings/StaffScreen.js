import { useTranslation } from 'react-i18next';

import { useRemoveStaffMember, useStaff } from '../../api/partnerSettings';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import { confirmAction } from '../../stores/overlays';

export default function StaffScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      title={t('partnerSettings.staff.title')}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('partnerSettings.staff.add')}
          onPress={() => navigation.navigate('PartnerStaffForm')}
        />
      }
    >
      <QueryList
        query={useStaff()}
        header={
          <Text variant="caption" tone="neutral">
            {t('partnerSettings.staff.listHint')}
          </Text>
        }
        renderItem={({ item }) => <MemberCard member={item} />}
      />
    </Screen>
  );
}

function MemberCard({ member }) {
  const { t } = useTranslation();
  const { name } = member;
  const removeMember = useRemoveStaffMember();
  const remove = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('partnerSettings.staff.removeTitle', { name }),
      message: t('partnerSettings.staff.removeMessage'),
      confirmLabel: t('partnerSettings.staff.confirmRemove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeMember.mutateAsync(member.id);
  });
  return (
    <Card>
      <ListRow
        icon={member.isOwner ? 'account-star-outline' : 'account-outline'}
        title={name}
        subtitle={member.contact}
        trailing={
          member.isOwner ? (
            <Badge label={t('partnerSettings.staff.you')} />
          ) : (
            <IconButton
              isPlain
              icon="trash-can-outline"
              tone="danger"
              label={t('partnerSettings.staff.remove', { name })}
              disabled={remove.isRunning}
              onPress={remove.run}
            />
          )
        }
      />
    </Card>
  );
}
