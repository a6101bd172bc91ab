import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import RouteMap, { MAP_HEIGHT } from './RouteMap';
import { formatRouteDetails, formatTravelTime } from './routeText';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { translateError } from '../../i18n/translateError';
import { spacing } from '../../theme';

/** The map and the list of a useRoutes query, or its loading or error state. */
export default function RouteChoices({ query, avoidsTolls, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  if (!query.data) {
    if (query.isFetching || !query.isError) return <Skeleton heights={[MAP_HEIGHT, 66, 66, 66]} />;
    const retry = { label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() };
    return (
      <EmptyState
        icon={query.error.code === 'network' ? 'cloud-off-outline' : 'map-marker-off-outline'}
        tone="warning"
        title={t('trips.routingFailed')}
        message={translateError(query.error)}
        action={query.error.isTransient && retry}
      />
    );
  }

  const { items: routes, isCarRouting } = query.data;
  return (
    <>
      <RouteMap routes={routes} selectedIndex={selectedIndex} onSelect={onSelect} />
      {avoidsTolls && routes.every((route) => route.hasToll) && (
        <Banner icon="boom-gate-outline" message={t('trips.tollsUnavoidable')} />
      )}
      <Stack role="radiogroup" aria-label={t('trips.routes')} gap="sm">
        {routes.map((route, index) => (
          <RouteOption
            key={index}
            route={route}
            badge={findBadge(route, routes)}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </Stack>
      {isCarRouting && <Banner tone="neutral" icon="car-info" message={t('trips.carRouting')} />}
      <Text variant="caption" tone="neutral">
        {t('trips.attribution')}
      </Text>
    </>
  );
}

function findBadge(route, routes) {
  const isLowest = (field) => routes.every((other) => route[field] <= other[field]);
  if (routes.length === 1) return null;
  if (isLowest('minutes')) return { key: 'trips.fastest', tone: 'success' };
  return isLowest('distanceKm') ? { key: 'trips.shortest', tone: 'accent' } : null;
}

function RouteOption({ route, badge, isSelected, onPress }) {
  const { t } = useTranslation();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        tone={isSelected ? 'accent' : 'neutral'}
      />
      <Stack grows gap="none">
        <Row wraps justify="space-between" gap="xs">
          <Text variant="heading">{formatTravelTime(route.minutes)}</Text>
          {badge && <Badge label={t(badge.key)} tone={badge.tone} />}
        </Row>
        <Text variant="caption" tone="neutral">
          {formatRouteDetails(route)}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
});
