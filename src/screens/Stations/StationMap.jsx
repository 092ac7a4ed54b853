import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { getOpeningStatus } from '../../features/Stations/openingHours';
import { useTheme } from '../../features/Theme/ThemeScope';
import { fitRegion, listNearest } from '../../utils/geography';

// Each marker is a native view, and hundreds of them stall a low-end phone.
const MAX_MARKER_COUNT = 60;
const FRAMED_NEARBY_COUNT = 3;

const PIN_STYLES = {
  selected: { className: 'h-11 w-11 border-charcoal bg-primary', color: 'onPrimary', size: 22 },
  open: { className: 'h-9 w-9 border-onCharcoal bg-charcoal', color: 'primary', size: 16 },
  closed: {
    className: 'h-8 w-8 border-textSecondary bg-surface',
    color: 'textSecondary',
    size: 14,
  },
};

function StationPin({ isOpen, isSelected }) {
  const openingStyle = isOpen ? PIN_STYLES.open : PIN_STYLES.closed;
  const { className, color, size } = isSelected ? PIN_STYLES.selected : openingStyle;

  return (
    <View className={`items-center justify-center rounded-full border-2 ${className}`}>
      <Icon name={isOpen ? 'water' : 'moon'} size={size} color={color} />
    </View>
  );
}

function frameStations({ stations, userPosition, isSearching }) {
  if (userPosition && !isSearching) {
    return fitRegion([userPosition, ...listNearest(stations, userPosition, FRAMED_NEARBY_COUNT)]);
  }
  return fitRegion(stations);
}

/** Frames the search results, else the user's surroundings. */
export function StationMap({
  stations,
  selectedId,
  now,
  userPosition,
  isSearching,
  padding,
  onSelect,
  onFail,
}) {
  const { t } = useTranslation('stations');
  const { MapCanvas } = useDevice().map;
  const { scheme } = useTheme();
  const [centre, setCentre] = useState(null);

  const region = useMemo(
    () => frameStations({ stations, userPosition, isSearching }),
    [stations, userPosition, isSearching],
  );
  const markedStations = useMemo(() => {
    const origin = centre ?? { lat: region.latitude, lng: region.longitude };
    return listNearest(stations, origin, MAX_MARKER_COUNT);
  }, [stations, centre, region]);

  function buildMarker({ id, lat, lng, name, hours }) {
    const { isOpen } = getOpeningStatus(hours, now);
    return {
      key: id,
      lat,
      lng,
      label: t(isOpen ? 'marker' : 'closedMarker', { name }),
      content: <StationPin isOpen={isOpen} isSelected={id === selectedId} />,
      isRaised: id === selectedId,
      onPress: () => onSelect(id),
    };
  }

  return (
    <MapCanvas
      region={region}
      userPosition={userPosition}
      colorScheme={scheme}
      padding={padding}
      onMove={setCentre}
      onFail={onFail}
      markers={markedStations.map(buildMarker)}
    />
  );
}
