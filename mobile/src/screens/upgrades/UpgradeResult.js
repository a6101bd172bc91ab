import { useTranslation } from 'react-i18next';

import SuggestionCard from './SuggestionCard';
import Badge from '../../components/Badge';
import EmptyState from '../../components/EmptyState';
import SectionHeading from '../../components/SectionHeading';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/bikes';
import { convertToCalendarDate, formatDate } from '../../utils/dates';

/** `result` is an UpgradeResultPublic, or null before the bike's first request. */
export default function UpgradeResult({ result }) {
  const { t } = useTranslation();
  if (!result) {
    return (
      <EmptyState
        icon="creation"
        title={t('upgrades.emptyTitle')}
        message={t('upgrades.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Stack gap="none">
        <SectionHeading
          title={t('upgrades.resultTitle', { count: result.suggestions.length })}
          trailing={<Badge icon="creation" tone="accent" label={t('upgrades.aiGenerated')} />}
        />
        <Text variant="caption" tone="neutral">
          {joinDetails(
            t(`upgrades.budgetBand.${result.budgetBand}`),
            t(`upgrades.ridingStyle.${result.ridingStyle}`),
            formatDate(convertToCalendarDate(new Date(result.generatedAt))),
          )}
        </Text>
      </Stack>
      {result.suggestions.map((suggestion) => (
        <SuggestionCard key={suggestion.title} suggestion={suggestion} />
      ))}
      <Text variant="caption" tone="neutral">
        {t('upgrades.disclaimer')}
      </Text>
    </>
  );
}
