import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BikeSelector from './BikeSelector';
import UpgradeChoices from './UpgradeChoices';
import UpgradeResult from './UpgradeResult';
import { useBike } from '../../api/bikes';
import { useFeatureConfig } from '../../api/config';
import { useGenerateUpgradeIdeas, useUpgradeIdeas } from '../../api/upgrades';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import QueryView from '../../components/QueryView';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import useAdapters from '../../hooks/useAdapters';
import { translateError } from '../../i18n/translateError';

const SKELETON_HEIGHTS = [40, 170, 170];

/** Params: `bikeId`. */
export default function UpgradeIdeasScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader query={useBike(route.params.bikeId)} title={t('upgrades.title')}>
      {(bike) => (
        <BikeIdeas
          key={bike.id}
          bike={bike}
          onSelectBike={(bikeId) => navigation.setParams({ bikeId })}
        />
      )}
    </RecordLoader>
  );
}

function BikeIdeas({ bike, onSelectBike }) {
  const { t, i18n } = useTranslation();
  const { haptics } = useAdapters();
  const isDisabled = useFeatureConfig().data?.hasUpgradeIdeas === false;
  const ideasQuery = useUpgradeIdeas(bike.id);
  const generation = useGenerateUpgradeIdeas(bike.id);
  const [changes, setChanges] = useState({});
  const lastResult = ideasQuery.data?.result;
  const choices = {
    budgetBand: lastResult?.budgetBand ?? 'up_to_1000',
    ridingStyle: lastResult?.ridingStyle ?? 'commuting',
    ...changes,
  };

  function generateIdeas() {
    generation.mutate(
      { ...choices, language: i18n.language },
      { onSuccess: () => haptics.playSuccess(), onError: () => haptics.playError() },
    );
  }

  const footer = !isDisabled && (
    <>
      {generation.isError && (
        <Banner role="alert" tone="danger" message={translateError(generation.error)} />
      )}
      <Button
        icon="creation"
        label={t(lastResult ? 'upgrades.generateAgain' : 'upgrades.generate')}
        isLoading={generation.isPending}
        isDisabled={ideasQuery.data?.requestsLeft === 0}
        onPress={generateIdeas}
      />
      <Text isCentered variant="caption" tone="neutral" aria-live="polite">
        {generation.isPending ? t('upgrades.generating') : formatQuota(t, ideasQuery.data)}
      </Text>
    </>
  );

  return (
    <Screen title={t('upgrades.title')} footer={footer} onRefresh={ideasQuery.refetch}>
      <BikeSelector bike={bike} onSelect={onSelectBike} />
      {isDisabled ? (
        <Banner title={t('upgrades.disabledTitle')} message={t('upgrades.disabledMessage')} />
      ) : (
        <UpgradeChoices
          choices={choices}
          onChange={(change) => setChanges((current) => ({ ...current, ...change }))}
        />
      )}
      {generation.isPending ? (
        <Skeleton heights={SKELETON_HEIGHTS} />
      ) : (
        <QueryView query={ideasQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {({ result }) => (result || !isDisabled) && <UpgradeResult result={result} />}
        </QueryView>
      )}
    </Screen>
  );
}

function formatQuota(t, ideas) {
  if (!ideas) return '';
  if (ideas.requestsLeft === 0) return t('upgrades.noRequestsLeft');
  return t('upgrades.requestsLeft', { count: ideas.requestsLeft, limit: ideas.dailyLimit });
}
