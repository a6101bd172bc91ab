import { useTranslation } from 'react-i18next';

import BikeChooser from './BikeChooser';
import OfflineNote from './OfflineNote';
import PassCard from './PassCard';
import RiderSummary from './RiderSummary';
import SignedCode from './SignedCode';
import useChosenBike from './useChosenBike';
import useDeviceTime from './useDeviceTime';
import { useQrSeedRenewal, useStoredQrSeed } from '../../api/qrSeed';
import EmptyState from '../../components/EmptyState';
import ProgressBar from '../../components/ProgressBar';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import { CODE_PERIOD_SECONDS, computeCodeTimestamp } from '../../utils/identityCode';

/** The signed code for one of `bikes`, which must not be empty. */
export default function IdentityPass({ bikes }) {
  const { t } = useTranslation();
  const [bike, chooseBike] = useChosenBike(bikes);
  const renewal = useQrSeedRenewal({ refetchOnMount: 'always' });
  const stored = useStoredQrSeed();
  const deviceTimeMs = useDeviceTime();

  const qrSeed = renewal.data ?? stored.data;
  const serverTimeMs = deviceTimeMs + (qrSeed?.clockOffsetMs ?? 0);
  const validUntilMs = qrSeed ? Date.parse(qrSeed.validUntil) : 0;

  if (serverTimeMs > validUntilMs) {
    if (stored.isPending || renewal.isFetching) return <Skeleton heights={[460, 82]} />;
    return (
      <PassCard>
        <EmptyState
          icon="cloud-off-outline"
          title={t('identity.connectTitle')}
          message={t('identity.connectMessage')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => renewal.refetch() }}
        />
      </PassCard>
    );
  }

  const timestamp = computeCodeTimestamp(serverTimeMs);
  const remainingSeconds = timestamp + CODE_PERIOD_SECONDS - Math.floor(serverTimeMs / 1000);
  return (
    <>
      <PassCard>
        <RiderSummary rider={qrSeed.rider} />
        <SignedCode
          seed={qrSeed.seed}
          userId={qrSeed.userId}
          bikeId={bike.id}
          timestamp={timestamp}
        />
        <ProgressBar fraction={remainingSeconds / CODE_PERIOD_SECONDS} />
        <Text isCentered variant="caption" tone="neutral">
          {t('identity.nextCodeIn')}{' '}
          <Text variant="captionStrong">{t('identity.seconds', { count: remainingSeconds })}</Text>
        </Text>
      </PassCard>
      <BikeChooser bikes={bikes} bike={bike} onChange={chooseBike} />
      <OfflineNote validUntilMs={validUntilMs} serverTimeMs={serverTimeMs} />
    </>
  );
}
