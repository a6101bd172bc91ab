import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import decodeRoute from './decodeRoute';
import RouteSketch from './RouteSketch';
import useAdapters from '../../hooks/useAdapters';
import { radii } from '../../theme';

export const MAP_HEIGHT = 210;

/** Draws `routes`; onSelect receives the index of a tapped one. */
export default function RouteMap({ routes, selectedIndex = 0, height = MAP_HEIGHT, onSelect }) {
  const { t } = useTranslation();
  const { maps } = useAdapters();
  const lines = useMemo(() => routes.map(decodeRoute), [routes]);
  if (!maps.isAvailable) return <RouteSketch route={routes[selectedIndex]} height={height} />;

  const selectedLine = lines[selectedIndex];
  const [start, end] = [selectedLine[0], selectedLine[selectedLine.length - 1]];
  return (
    <maps.MapView
      markers={[
        { ...start, id: 'origin', icon: 'motorbike', title: t('trips.origin') },
        { ...end, id: 'dest', icon: 'flag-checkered', title: t('trips.dest') },
      ]}
      polylines={lines.map((points, id) => ({ id, points, isSelected: id === selectedIndex }))}
      style={[styles.map, { height }]}
      onPolylinePress={onSelect}
    />
  );
}

const styles = StyleSheet.create({ map: { borderRadius: radii.card } });
