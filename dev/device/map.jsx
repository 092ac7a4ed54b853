import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

const MARKER_SIZE = 48;
const COLORS = {
  light: { park: '#CBE5CB', water: '#C3DCF0', road: '#FFFFFF' },
  dark: { park: '#213A2C', water: '#1B2F45', road: '#36424F' },
};
const MAIN_ROADS = 'M118 -10L176 410M-10 250L410 186';
const SIDE_ROADS =
  'M38 -10L58 410M280 -10L298 410M-10 150L410 108M-10 322L410 298M-10 52L410 24M360 112L372 410';

function Streets({ colorScheme }) {
  const colors = COLORS[colorScheme];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
      <Rect x={200} y={136} width={74} height={56} rx={8} fill={colors.park} />
      <Rect x={64} y={262} width={76} height={42} rx={8} fill={colors.park} />
      <Path d="M312 232q22-18 40 2t-2 46t-38-6t0-42z" fill={colors.water} />
      <Path d={SIDE_ROADS} stroke={colors.road} strokeWidth={5} fill="none" />
      <Path d={MAIN_ROADS} stroke={colors.road} strokeWidth={12} fill="none" />
    </Svg>
  );
}

/** Returns a function that gives the style of a box centred on a point. */
function createProjection(region, { width, height }, padding) {
  const visibleHeight = height - padding.top - padding.bottom;
  const scale = Math.min(width / region.longitudeDelta, visibleHeight / region.latitudeDelta);
  return ({ lat, lng }) => [
    styles.marker,
    {
      left: width / 2 + (lng - region.longitude) * scale - MARKER_SIZE / 2,
      top: padding.top + visibleHeight / 2 - (lat - region.latitude) * scale - MARKER_SIZE / 2,
    },
  ];
}

/** Markers at their true relative positions, over decorative streets. */
export function createFakeMap() {
  const map = {
    isAvailable: true,
    /** Reports that the mounted map cannot load, as on a phone without Google services. */
    fail: null,
    MapCanvas: function MapCanvas({ region, markers, userPosition, colorScheme, padding, onFail }) {
      const [size, setSize] = useState({ width: 390, height: 320 });
      const project = createProjection(region, size, padding);
      useEffect(() => {
        map.fail = onFail;
      }, [onFail]);

      return (
        <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          <Streets colorScheme={colorScheme} />
          {userPosition && (
            <View style={project(userPosition)}>
              <View style={styles.userDot} />
            </View>
          )}
          {markers.map((marker) => (
            <Pressable
              key={marker.key}
              role="button"
              aria-label={marker.label}
              onPress={marker.onPress}
              style={[project(marker), marker.isRaised && styles.raised]}
            >
              {marker.content}
            </Pressable>
          ))}
        </View>
      );
    },
  };
  return map;
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { zIndex: 1 },
  userDot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#2450B0',
    boxShadow: '0 0 0 11px rgba(36, 80, 176, 0.2)',
  },
});
