import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

// Without Google Play services, the map reports no error: it just never becomes ready.
const READY_TIMEOUT_MS = 10_000;
// The map zooms out until a region fits between its paddings, so a collapsed map is not moved.
const MIN_FRAMING_HEIGHT = 48;

const hasGoogleKey = Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS]);

/**
 * Moves to `region` whenever that changes. Each of `markers` is `{key, lat, lng, label, content,
 * isRaised, onPress}`. `onMove` gets the centre.
 */
function MapCanvas({ region, markers, userPosition, colorScheme, padding, onMove, onFail }) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const canFrame = isReady && height - padding.top - padding.bottom >= MIN_FRAMING_HEIGHT;
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    const timeout = isReady ? undefined : setTimeout(onFail, READY_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isReady, onFail]);

  useEffect(() => {
    if (canFrame) {
      mapRef.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [canFrame, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={hasGoogleKey ? PROVIDER_GOOGLE : undefined}
      initialRegion={region}
      mapPadding={isReady ? { left: 0, right: 0, ...padding } : undefined}
      userInterfaceStyle={colorScheme}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(centre) => onMove({ lat: centre.latitude, lng: centre.longitude })}
    >
      {markers.map(({ key, lat, lng, label, content, isRaised, onPress }) => (
        <Marker
          key={key}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          zIndex={isRaised ? 1 : 0}
          accessibilityLabel={label}
          onPress={onPress}
        >
          {content}
        </Marker>
      ))}
    </MapView>
  );
}

export const map = {
  // Android's map crashes the app if the build has no key. iOS then draws Apple's map.
  isAvailable: hasGoogleKey || Platform.OS === 'ios',
  MapCanvas,
};
