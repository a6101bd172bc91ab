import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import LegalLinks from './LegalLinks';
import PlanCard from './PlanCard';
import PurchaseRecovery from './PurchaseRecovery';
import SubscriptionHeader from './SubscriptionHeader';
import useBillingActions from './useBillingActions';
import {
  refreshBilling,
  useStorePlan,
  useSubscription,
  useSubscriptionPlan,
  useUsedBenefitTotals,
} from '../../api/subscription';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useAdapters from '../../hooks/useAdapters';
import { formatMoney } from '../../utils/numbers';

const MANAGE_LABEL_KEYS = {
  active: 'subscription.manage',
  ending: 'subscription.manage',
  past_due: 'subscription.fixPayment',
};

function getState({ subscriptionStatus, autoRenew }) {
  return subscriptionStatus === 'active' && !autoRenew ? 'ending' : subscriptionStatus;
}

export default function SubscriptionScreen() {
  const { t } = useTranslation();
  const planQuery = useSubscriptionPlan();
  const subscriptionQuery = useSubscription();
  const title = t('subscription.title');
  return (
    <RecordLoader query={planQuery} title={title}>
      {(plan) => (
        <RecordLoader query={subscriptionQuery} title={title}>
          {(subscription) => <SubscriptionDetails plan={plan} subscription={subscription} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}

function SubscriptionDetails({ plan, subscription }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { billing } = useAdapters();
  const storePlan = useStorePlan(billing, plan.productId);
  const { purchase, restore, manage, isUnverified } = useBillingActions(plan.productId);
  const state = getState(subscription);
  const isOffered = !MANAGE_LABEL_KEYS[state];
  const canPurchase = plan.stores.includes(storePlan.data?.store);

  const purchaseButton = canPurchase && (
    <Button
      label={t(isUnverified ? 'subscription.activate' : 'subscription.subscribe')}
      isLoading={purchase.isRunning}
      onPress={purchase.run}
    />
  );
  const manageButton = !isOffered && (
    <Button
      variant={state === 'past_due' ? 'primary' : 'outline'}
      icon="open-in-new"
      label={t(MANAGE_LABEL_KEYS[state])}
      onPress={manage.run}
    />
  );

  return (
    <Screen
      title={t('subscription.title')}
      footer={manageButton || purchaseButton}
      onRefresh={() => refreshBilling(queryClient)}
    >
      <PurchaseRecovery />
      {isUnverified && (
        <Banner
          title={t('subscription.unverifiedTitle')}
          message={t('subscription.unverifiedMessage')}
        />
      )}
      <SubscriptionHeader state={state} subscribedUntil={subscription.subscribedUntil} />
      {isOffered && !canPurchase && <StoreNotice storePlan={storePlan} />}
      {state !== 'none' && <UsedBenefitsLink />}
      <PlanCard
        isOffered={isOffered}
        priceText={storePlan.data?.priceText ?? formatMoney(plan.priceBRL)}
      />
      <Text isCentered variant="caption" tone="neutral">
        {t('subscription.renewalTerms')}
      </Text>
      {canPurchase && subscription.subscriptionStatus !== 'active' && (
        <Button
          variant="link"
          label={t('subscription.restore')}
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
      )}
      <LegalLinks />
    </Screen>
  );
}

/** Says why there is no Subscribe button. */
function StoreNotice({ storePlan }) {
  const { t } = useTranslation();
  if (storePlan.isPending) return null;
  if (!storePlan.isError) return <Banner message={t('subscription.unavailable')} />;
  return (
    <Banner
      message={t('errors.store_unavailable')}
      action={{ label: t('common.retry'), onPress: () => storePlan.refetch() }}
    />
  );
}

function UsedBenefitsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totals = useUsedBenefitTotals().data;
  return (
    <Card>
      <ListRow
        icon="tag-check-outline"
        tone="success"
        title={t('subscription.usedBenefits')}
        subtitle={
          totals &&
          t('subscription.usageSummary', {
            count: totals.useCount,
            amount: formatMoney(totals.discountBRL),
          })
        }
        onPress={() => navigation.navigate('UsedBenefits')}
      />
    </Card>
  );
}
