import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import OperatorTile from './OperatorTile';
import { useOperatorSummary } from '../../api/operator';
import DarkCard from '../../components/DarkCard';
import Grid from '../../components/Grid';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { formatNumber } from '../../utils/numbers';

const TILES = [
  {
    name: 'partners',
    icon: 'storefront-outline',
    routeName: 'OperatorPartners',
    countName: 'pendingPartnerCount',
  },
  {
    name: 'clubs',
    icon: 'account-group-outline',
    routeName: 'ClubRequests',
    countName: 'pendingClubCount',
  },
  { name: 'reports', icon: 'flag-outline', routeName: 'Reports', countName: 'openReportCount' },
  { name: 'rewards', icon: 'gift-outline', routeName: 'RewardAdmin' },
];

export default function OperatorConsoleScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOperatorSummary();
  const { refetch } = query;

  // The screens behind the tiles change the counts.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <Screen title={t('operator.title')} subtitle={t('operator.entryHint')} onRefresh={refetch}>
      <QueryView query={query} skeletonHeights={[140, 140, 140]}>
        {(summary) => (
          <>
            <PendingTotal summary={summary} />
            <Grid columnCount={2}>
              {TILES.map(({ name, icon, routeName, countName }) => (
                <OperatorTile
                  key={name}
                  icon={icon}
                  title={t(`operator.tiles.${name}.title`)}
                  description={t(`operator.tiles.${name}.description`)}
                  pendingCount={summary[countName]}
                  onPress={() => navigation.navigate(routeName)}
                />
              ))}
            </Grid>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PendingTotal({ summary }) {
  const { t } = useTranslation();
  const count = summary.pendingPartnerCount + summary.pendingClubCount + summary.openReportCount;
  return (
    <DarkCard hasGradient>
      <Stack gap="xs">
        <Text variant="label" tone="neutral">
          {t('operator.awaiting')}
        </Text>
        <Text variant="figure">
          {count > 0 ? t('operator.itemCount', { count }) : t('operator.allClear')}
        </Text>
      </Stack>
      <Text variant="caption" tone="neutral">
        {t('operator.approvedCount', { total: formatNumber(summary.approvedPartnerCount) })}
      </Text>
    </DarkCard>
  );
}
