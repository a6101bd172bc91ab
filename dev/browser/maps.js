import MapPin, { UserPositionPin } from '@guidao/mobile/src/components/MapPin';
import { useTheme } from '@guidao/mobile/src/theme';
import { computeMapRegion } from '@guidao/mobile/src/utils/mapRegion';
import { useId, useState } from 'react';
import { View } from 'react-native';

const FILL = { position: 'absolute', width: '100%', height: '100%' };

/** An equirectangular projection that fits region into width by height pixels. */
function createProjection(region, { width, height }) {
  const lngFactor = Math.cos((region.latitude * Math.PI) / 180);
  const scale = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * lngFactor),
  );
  return {
    convertToPixel: ({ lat, lng }) => ({
      x: width / 2 + (lng - region.longitude) * lngFactor * scale,
      y: height / 2 - (lat - region.latitude) * scale,
    }),
    convertToPoint: (x, y) => ({
      lat: region.latitude - (y - height / 2) / scale,
      lng: region.longitude + (x - width / 2) / (lngFactor * scale),
    }),
  };
}

function buildPinStyle({ x, y }, zIndex) {
  return { position: 'absolute', left: x, top: y, zIndex, transform: 'translate(-50%, -50%)' };
}

/** Draws the content of the phone's MapView over a decorative grid; it has no map data. */
function MapView({
  markers = [],
  polylines = [],
  userPosition,
  focus,
  isStatic,
  onMarkerPress,
  onPolylinePress,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const gridId = useId();
  const [size, setSize] = useState({ width: 1, height: 1 });
  const region = computeMapRegion({ focus, markers, polylines, userPosition });
  const { convertToPixel, convertToPoint } = createProjection(region, size);
  const formatPoints = (points) => points.map(convertToPixel).map(({ x, y }) => `${x},${y}`);

  return (
    <View
      testID="map"
      style={[
        { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
        isStatic && { pointerEvents: 'none' },
        style,
      ]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <svg aria-hidden style={FILL}>
        <pattern
          id={gridId}
          width="186"
          height="132"
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-9)"
        >
          <path
            d="M0 22H186M0 110H186M31 0V132M155 0V132"
            stroke={colors.surface}
            strokeWidth="2"
          />
          <path d="M0 66H186M93 0V132" stroke={colors.surface} strokeWidth="5" />
        </pattern>
        <rect
          width="100%"
          height="100%"
          fill={`url(#${gridId})`}
          onClick={({ nativeEvent }) =>
            onPress?.(convertToPoint(nativeEvent.offsetX, nativeEvent.offsetY))
          }
        />
        {[...polylines]
          .sort((first, second) => Boolean(first.isSelected) - Boolean(second.isSelected))
          .map(({ id, points, isSelected }) => (
            <polyline
              key={id}
              points={formatPoints(points).join(' ')}
              fill="none"
              stroke={isSelected ? colors.accent : colors.inputBorder}
              strokeWidth={isSelected ? 6 : 4}
              strokeLinecap="round"
              strokeLinejoin="round"
              onClick={() => onPolylinePress?.(id)}
            />
          ))}
      </svg>
      {userPosition && (
        <div style={buildPinStyle(convertToPixel(userPosition), 1)}>
          <UserPositionPin />
        </div>
      )}
      {markers.map((marker) => (
        <div
          key={marker.id}
          role="img"
          aria-label={marker.title ?? marker.label}
          style={buildPinStyle(convertToPixel(marker), marker.isSelected ? 3 : 2)}
          onClick={() => onMarkerPress?.(marker.id)}
        >
          <MapPin label={marker.label} icon={marker.icon} isSelected={marker.isSelected} />
        </div>
      ))}
    </View>
  );
}

export default { isAvailable: true, MapView };
