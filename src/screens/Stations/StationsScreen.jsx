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
import { useServerTime } from '../../hooks/useServerTime';
import { PriceSummary } from './PriceSummary';
import { GradeFilter, OpenNowFilter, StationSearch } from './StationControls';
import { StationList } from './StationList';
import { StationMap } from './StationMap';

const NO_FILTERS = { search: '', grade: undefined, isOpenNow: false };
const SEARCH_HEIGHT = 56;
// The map gets half of the window's height beyond this, so a small phone keeps room for the list.
const MIN_WINDOW_HEIGHT = 380;

function moveToFront(stations, stationId) {
  const station = stations.find(({ id }) => id === stationId);
  return station ? [station, ...stations.filter((other) => other !== station)] : stations;
}

function StationBrowser({ title, isMapOffered, listHeader }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const now = useServerTime();
  const listRef = useRef(null);
  const directory = useStationDirectory();
  const { query, userLocation } = directory;
  const [hasMap, setHasMap] = useState(isMapOffered);
  const [filters, setFilters] = useState(NO_FILTERS);
  // A tapped marker brings its card to the top of the list.
  const [selectedId, setSelectedId] = useState(null);

  const { search, grade, isOpenNow } = filters;
  const openAt = isOpenNow ? now : undefined;
  const stations = useMemo(
    () => filterStations(query.data ?? [], { search, grade, openAt }),
    [query.data, search, grade, openAt],
  );
  const hideMap = useCallback(() => setHasMap(false), []);

  function selectStation(stationId) {
    setSelectedId(stationId);
    listRef.current.scrollToOffset({ offset: 0 });
  }

  function updateFilters(changes) {
    setFilters({ ...filters, ...changes });
    selectStation(null);
  }

  const searchField = (
    <StationSearch value={search} onChange={(text) => updateFilters({ search: text })} />
  );
  const searchTop = insets.top + spacing.gap;
  const hasNoMatches = query.data !== undefined && stations.length === 0;
  const isMapCollapsed = isKeyboardVisible || hasNoMatches;
  const mapHeight = isMapCollapsed ? 0 : Math.max(0, height - MIN_WINDOW_HEIGHT) / 2;

  return (
    <Screen
      frame={hasMap ? 'none' : 'green'}
      title={hasMap ? undefined : title}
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
            now={now}
            userPosition={userLocation?.position}
            isSearching={search.trim() !== ''}
            padding={{ top: searchTop + SEARCH_HEIGHT, bottom: radii.sheet }}
            onSelect={selectStation}
            onFail={hideMap}
          />
        </View>
      ) : (
        <View className="pt-4">{searchField}</View>
      )}
      <View className={`flex-1 pt-4 ${hasMap ? '-mt-6 rounded-t-sheet bg-background' : ''}`}>
        <GradeFilter value={grade} onChange={(value) => updateFilters({ grade: value })} />
        <StationList
          ref={listRef}
          directory={directory}
          stations={moveToFront(stations, selectedId)}
          selectedId={selectedId}
          now={now}
          header={
            <>
              {listHeader}
              <OpenNowFilter
                stationCount={stations.length}
                isChecked={isOpenNow}
                onChange={(isChecked) => updateFilters({ isOpenNow: isChecked })}
              />
            </>
          }
          onResetFilters={() => updateFilters(NO_FILTERS)}
        />
      </View>
    </Screen>
  );
}

export function StationsScreen() {
  const { t } = useTranslation('stations');
  const { map } = useDevice();

  return <StationBrowser title={t('tabs.Stations')} isMapOffered={map.isAvailable} />;
}

/** Before sign-in: today's prices take the map's space. */
export function PublicStationsScreen() {
  const { t } = useTranslation('stations');

  return (
    <StationBrowser title={t('public.title')} isMapOffered={false} listHeader={<PriceSummary />} />
  );
}
