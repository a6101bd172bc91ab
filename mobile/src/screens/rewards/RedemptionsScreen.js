import { useTranslation } from 'react-i18next';

import RedemptionStatus from './RedemptionStatus';
import { CATEGORY_ICONS, formatRewardCode } from './rewardDisplay';
import { useRedemptions } from '../../api/rewards';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { formatDateOfInstant } from '../../utils/points';

export default function RedemptionsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false} title={t('rewards.myCodes')}>
      <QueryList
        query={useRedemptions()}
        empty={
          <EmptyState
            icon="ticket-confirmation-outline"
            title={t('rewards.noCodesTitle')}
            message={t('rewards.noCodesMessage')}
            action={{ label: t('rewards.browse'), onPress: () => navigation.popTo('Rewards') }}
          />
        }
        renderItem={({ item: { id, title, code, category, createdAt, usedAt } }) => (
          <Card onPress={() => navigation.navigate('Redemption', { redemptionId: id })}>
            <ListRow
              icon={CATEGORY_ICONS[category]}
              tone={usedAt ? 'neutral' : 'accent'}
              title={title}
              subtitle={`${formatRewardCode(code)} · ${formatDateOfInstant(createdAt)}`}
              trailing={<RedemptionStatus usedAt={usedAt} />}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
