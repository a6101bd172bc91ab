import { useTranslation } from 'react-i18next';

import OwnPartnerLoader from './OwnPartnerLoader';
import { useUpdatePartner } from '../../api/partnerSettings';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import useAction from '../../hooks/useAction';
import { confirmAction } from '../../stores/overlays';
import { formatClosureDates } from '../../utils/openingHours';

const MAX_CLOSURE_COUNT = 30;

export default function ClosuresScreen(props) {
  const { t } = useTranslation();
  return (
    <OwnPartnerLoader title={t('partnerSettings.closures.title')} Content={Closures} {...props} />
  );
}

function Closures({ partner, title, navigation }) {
  const { t } = useTranslation();
  const { closures } = partner;
  const updatePartner = useUpdatePartner();
  const removeClosure = useAction(async (closure) => {
    const isConfirmed = await confirmAction({
      title: t('partnerSettings.closures.removeTitle', { dates: formatClosureDates(closure) }),
      message: t('partnerSettings.closures.removeMessage'),
      confirmLabel: t('partnerSettings.closures.reopen'),
    });
    if (!isConfirmed) return;
    await updatePartner.mutateAsync({ closures: closures.filter((other) => other !== closure) });
  });

  return (
    <Screen
      title={title}
      subtitle={partner.name}
      footer={
        closures.length < MAX_CLOSURE_COUNT && (
          <Button
            icon="plus"
            label={t('partnerSettings.closures.add')}
            onPress={() => navigation.navigate('PartnerClosureForm')}
          />
        )
      }
    >
      {closures.length === 0 && (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('partnerSettings.closures.none')}
          message={t('partnerSettings.closures.emptyMessage')}
        />
      )}
      {closures.map((closure, index) => (
        <Card key={index}>
          <ListRow
            icon="calendar-remove-outline"
            title={formatClosureDates(closure)}
            subtitle={closure.reason}
            trailing={
              <IconButton
                isPlain
                icon="trash-can-outline"
                tone="danger"
                label={t('partnerSettings.closures.remove', { dates: formatClosureDates(closure) })}
                disabled={removeClosure.isRunning}
                onPress={() => removeClosure.run(closure)}
              />
            }
          />
        </Card>
      ))}
    </Screen>
  );
}
