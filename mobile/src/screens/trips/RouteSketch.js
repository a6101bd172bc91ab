import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import decodeRoute from './decodeRoute';
import { createStyles, radii, useTheme } from '../../theme';
import { computeMapRegion } from '../../utils/mapRegion';

const VIEW_SIZE = 100;

function projectRoute(route) {
  const points = decodeRoute(route);
  const region = computeMapRegion({ polylines: [{ points }] });
  const scale = VIEW_SIZE / Math.max(region.latitudeDelta, region.longitudeDelta);
  return points.map(({ lat, lng }) => ({
    x: VIEW_SIZE / 2 + (lng - region.longitude) * scale,
    y: VIEW_SIZE / 2 - (lat - region.latitude) * scale,
  }));
}

/** The shape of a route without a map, in a box of the given height. It needs no connection. */
export default function RouteSketch({ route, height, width }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const points = useMemo(() => projectRoute(route), [route]);
  const [start, end] = [points[0], points[points.length - 1]];
  const strokeWidth = 1 + (2.4 * VIEW_SIZE) / height;

  return (
    <View aria-hidden style={[styles.box, { height, width }]}>
      <Svg width={height} height={height} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Polyline
          points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
        <Circle cx={start.x} cy={start.y} r={1.2 * strokeWidth} fill={colors.white} />
        <Circle cx={end.x} cy={end.y} r={1.5 * strokeWidth} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: { alignItems: 'center', borderRadius: radii.input, backgroundColor: colors.surfaceInverse },
}));
