import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { useDevice } from '../../device/DeviceContext';
import { filterStations } from '../../features/Stations/stationList';
import { useStationDirectory } from '../../features/Stations/useStationDirectory';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { GradeFilter, StationSearch } from './StationControls';
import { StationList } from './StationList';
import { StationMap } from './StationMap';

const NO_FILTERS = { search: '', grade: undefined };
const NO_SELECTION = { selectedId: null, pinnedId: null, focusedId: null };
const SEARCH_HEIGHT = 56;
// The map gets half of the window's height beyond this, so a small phone keeps room for the list.
const MIN_WINDOW_HEIGHT = 380;

function moveToFront(stations, stationId) {
  const station = stations.find(({ id }) => id === stationId);
  return station ? [station, ...stations.filter((other) => other !== station)] : stations;
}

export function StationsScreen() {
  const { t } = useTranslation('stations');
  const { map } = useDevice();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const listRef = useRef(null);
  const directory = useStationDirectory();
  const { query, userLocation } = directory;
  const [hasMap, setHasMap] = useState(map.isAvailable);
  const [filters, setFilters] = useState(NO_FILTERS);
  // A tapped marker pins its card to the top of the list; a tapped card focuses the map.
  const [{ selectedId, pinnedId, focusedId }, setSelection] = useState(NO_SELECTION);

  const stations = useMemo(() => filterStations(query.data ?? [], filters), [query.data, filters]);
  const hideMap = useCallback(() => setHasMap(false), []);
  const selectCard = useCallback(
    (id) => setSelection((selection) => ({ ...selection, selectedId: id, focusedId: id })),
    [],
  );

  function changeSelection(selection) {
    setSelection(selection);
    listRef.current.scrollToOffset({ offset: 0 });
  }

  function updateFilters(changes) {
    setFilters({ ...filters, ...changes });
    changeSelection(NO_SELECTION);
  }

  const searchField = (
    <StationSearch value={filters.search} onChange={(search) => updateFilters({ search })} />
  );
  const searchTop = insets.top + spacing.gap;
  const mapHeight = isKeyboardVisible ? 0 : Math.max(0, height - MIN_WINDOW_HEIGHT) / 2;

  return (
    <Screen
      frame={hasMap ? 'none' : 'green'}
      title={hasMap ? undefined : t('tabs.Stations')}
      isScrollable={false}
    >
      {hasMap ? (
        <View
          className="bg-mapLand"
          style={{ height: searchTop + SEARCH_HEIGHT + spacing.gap + mapHeight + radii.sheet }}
        >
          {/* It precedes the map, so that the focus reaches it before the markers. */}
          <View className="z-10" style={{ marginTop: searchTop }}>
            {searchField}
          </View>
          <StationMap
            stations={stations}
            selectedId={selectedId}
            focusedStation={stations.find(({ id }) => id === focusedId)}
            userPosition={userLocation?.position}
            isSearching={filters.search.trim() !== ''}
            padding={{ top: searchTop + SEARCH_HEIGHT, bottom: radii.sheet }}
            onSelect={(id) => changeSelection({ selectedId: id, pinnedId: id, focusedId })}
            onFail={hideMap}
          />
        </View>
      ) : (
        <View className="pt-4">{searchField}</View>
      )}
      <View className={`flex-1 pt-4 ${hasMap ? '-mt-6 rounded-t-sheet bg-background' : ''}`}>
        <GradeFilter value={filters.grade} onChange={(grade) => updateFilters({ grade })} />
        <StationList
          ref={listRef}
          directory={directory}
          stations={moveToFront(stations, pinnedId)}
          selectedId={selectedId}
          onSelect={hasMap ? selectCard : undefined}
          onResetFilters={() => updateFilters(NO_FILTERS)}
        />
      </View>
    </Screen>
  );
}
