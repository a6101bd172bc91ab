import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, Polyline } from 'react-native-maps';

import MapPin, { UserPositionPin } from '../src/components/MapPin';
import { useTheme } from '../src/theme';
import { computeMapRegion, convertToCoordinate } from '../src/utils/mapRegion';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

function hasAndroidMapsKey() {
  const plugin = Constants.expoConfig?.plugins?.find(([name]) => name === 'react-native-maps');
  return Boolean(plugin?.[1]?.androidGoogleMapsApiKey);
}

/**
 * A point is `{ lat, lng }`. `markers` are points with `{ id, label, icon, title, isSelected }`,
 * where `title` is the accessible name; `polylines` are `{ id, points, isSelected }`. The map fits
 * its content, or shows `focus`: a point with `spanKm`. `isStatic` disables the gestures.
 * onMarkerPress and onPolylinePress receive the id, and onPress the point.
 */
function MapView({
  markers = [],
  polylines = [],
  userPosition,
  focus,
  isStatic = false,
  onMarkerPress,
  onPolylinePress,
  onPress,
  style,
}) {
  const { colors, scheme } = useTheme();
  const mapRef = useRef(null);
  const region = computeMapRegion({ focus, markers, polylines, userPosition });
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  function reportPress({ nativeEvent: { action, coordinate } }) {
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View pointerEvents={isStatic ? 'none' : 'auto'} style={[styles.frame, style]}>
      <NativeMapView
        ref={mapRef}
        initialRegion={region}
        userInterfaceStyle={scheme}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
        onMapReady={() => mapRef.current?.animateToRegion(region, 0)}
        onPress={reportPress}
        onPoiClick={reportPress}
      >
        {[...polylines]
          .sort((first, second) => Boolean(first.isSelected) - Boolean(second.isSelected))
          .map(({ id, points, isSelected }) => (
            <Polyline
              // Apple Maps ignores zIndex; a new key adds the selected line again, on top.
              key={`${id}:${isSelected}`}
              tappable
              coordinates={points.map(convertToCoordinate)}
              strokeColor={isSelected ? colors.accent : colors.inputBorder}
              strokeWidth={isSelected ? 6 : 4}
              zIndex={isSelected ? 1 : 0}
              onPress={() => onPolylinePress?.(id)}
            />
          ))}
        {userPosition && (
          <Marker anchor={CENTRE_ANCHOR} coordinate={convertToCoordinate(userPosition)}>
            <UserPositionPin />
          </Marker>
        )}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            accessibilityLabel={marker.title ?? marker.label}
            anchor={CENTRE_ANCHOR}
            coordinate={convertToCoordinate(marker)}
            zIndex={marker.isSelected ? 3 : 2}
            onPress={() => onMarkerPress?.(marker.id)}
          >
            <MapPin label={marker.label} icon={marker.icon} isSelected={marker.isSelected} />
          </Marker>
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

// Google Maps crashes an Android build that has no API key. Expo Go has its own.
const isAvailable = Platform.OS !== 'android' || isRunningInExpoGo() || hasAndroidMapsKey();

export default { isAvailable, MapView: isAvailable ? MapView : () => null };
