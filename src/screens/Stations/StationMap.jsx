import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useTheme } from '../../features/Theme/ThemeScope';
import { fitRegion, listNearest } from '../../utils/geography';

// Each marker is a native view, and hundreds of them stall a low-end phone.
const MAX_MARKER_COUNT = 60;
const FRAMED_NEARBY_COUNT = 3;

function StationPin({ isSelected }) {
  return (
    <View
      className={`items-center justify-center rounded-full border-2 ${isSelected ? 'h-11 w-11 border-charcoal bg-primary' : 'h-9 w-9 border-onCharcoal bg-charcoal'}`}
    >
      <Icon name="water" size={isSelected ? 22 : 16} color={isSelected ? 'onPrimary' : 'primary'} />
    </View>
  );
}

function frameStations({ stations, focusedStation, userPosition, isSearching }) {
  if (focusedStation) {
    return fitRegion([focusedStation]);
  }
  if (userPosition && !isSearching) {
    return fitRegion([userPosition, ...listNearest(stations, userPosition, FRAMED_NEARBY_COUNT)]);
  }
  return fitRegion(stations);
}

/** Frames `focusedStation`, else the search results, else the user's surroundings. */
export function StationMap({
  stations,
  selectedId,
  focusedStation,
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
    () => frameStations({ stations, focusedStation, userPosition, isSearching }),
    [stations, focusedStation, userPosition, isSearching],
  );
  const markedStations = useMemo(() => {
    const origin = centre ?? { lat: region.latitude, lng: region.longitude };
    return listNearest(stations, origin, MAX_MARKER_COUNT);
  }, [stations, centre, region]);

  return (
    <MapCanvas
      region={region}
      userPosition={userPosition}
      colorScheme={scheme}
      padding={padding}
      onMove={setCentre}
      onFail={onFail}
      markers={markedStations.map(({ id, lat, lng, name }) => ({
        key: id,
        lat,
        lng,
        label: t('marker', { name }),
        content: <StationPin isSelected={id === selectedId} />,
        isRaised: id === selectedId,
        onPress: () => onSelect(id),
      }))}
    />
  );
}
