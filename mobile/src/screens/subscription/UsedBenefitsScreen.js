import { useTranslation } from 'react-i18next';

import { useUsedBenefits, useUsedBenefitTotals } from '../../api/subscription';
import Card from '../../components/Card';
import DarkCard from '../../components/DarkCard';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import Watermark from '../passport/Watermark';

export default function UsedBenefitsScreen({ navigation }) {
  const { t } = useTranslation();
  const benefits = useUsedBenefits();
  const totals = useUsedBenefitTotals();
  const refetch = () => Promise.all([benefits.refetch(), totals.refetch()]);

  return (
    <Screen isScrollable={false} title={t('subscription.usedBenefits')}>
      <QueryList
        query={{ ...benefits, refetch }}
        header={totals.data?.useCount > 0 ? <SavingsCard totals={totals.data} /> : undefined}
        empty={
          <EmptyState
            icon="tag-outline"
            title={t('subscription.noBenefitsTitle')}
            message={t('subscription.noBenefitsMessage')}
            action={{
              label: t('subscription.findPartners'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Workshops' }),
            }}
          />
        }
        renderItem={({ item }) => <UsedBenefitCard benefit={item} />}
      />
    </Screen>
  );
}

function SavingsCard({ totals }) {
  const { t } = useTranslation();
  return (
    <DarkCard hasGradient>
      <Watermark icon="piggy-bank-outline" />
      <Stack gap="xs">
        <Text variant="label" tone="neutral">
          {t('subscription.saved')}
        </Text>
        <Text variant="figure">{formatMoney(totals.discountBRL)}</Text>
        <Text variant="caption" tone="neutral">
          {t('subscription.useCount', { count: totals.useCount })}
        </Text>
      </Stack>
    </DarkCard>
  );
}

function UsedBenefitCard({ benefit: { partnerName, date, benefitText, discountBRL } }) {
  return (
    <Card accessible>
      <ListRow
        icon="tag-check-outline"
        tone="success"
        title={partnerName}
        subtitle={formatDate(date)}
        trailing={
          discountBRL && (
            <Text variant="bodyStrong" tone="success">
              {formatMoney(discountBRL)}
            </Text>
          )
        }
      />
      {Boolean(benefitText) && <Text tone="neutral">{benefitText}</Text>}
    </Card>
  );
}
