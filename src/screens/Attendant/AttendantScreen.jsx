import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { QueryState, Screen } from '../../components';
import { selectActiveFill } from '../../features/Attendant/activeFillSlice';
import {
  modeClosed,
  modeOpened,
  selectIsSunlightOn,
} from '../../features/Attendant/attendantSlice';
import { useOfflineReadiness } from '../../features/Attendant/useOfflineReadiness';
import { useStation } from '../../features/Attendant/useStation';
import { ThemeScope, useTheme } from '../../features/Theme/ThemeScope';
import { useGetRecentRedemptionsQuery } from '../../services/Attendant/attendantApi';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { CorrectionScreen } from './CorrectionScreen';
import { FillScreen } from './FillScreen';
import { LinkStationScreen } from './LinkStationScreen';
import { PumpCodeScreen } from './PumpCodeScreen';
import { RefusalScreen } from './RefusalScreen';
import { ScannerScreen } from './ScannerScreen';
import { ShiftScreen } from './ShiftScreen';
import { ShortCodeScreen } from './ShortCodeScreen';
import { StationMenuScreen } from './StationMenuScreen';

const Stack = createNativeStackNavigator();
const NO_ANIMATION = { animation: 'none' };

/** An active fill replaces the other screens, so it opens at once and again after a restart. */
function AttendantStack({ hasFill }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);
  useOfflineReadiness();
  // A listener merges each response into the device's log.
  useGetRecentRedemptionsQuery(useStation().stationId ?? skipToken);

  useEffect(() => {
    dispatch(modeOpened());
  }, [dispatch]);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      {hasFill ? (
        <Stack.Screen name="Fill" component={FillScreen} options={NO_ANIMATION} />
      ) : (
        <>
          <Stack.Screen name="Scanner" options={NO_ANIMATION}>
            {() => <ScannerScreen isTorchOn={isTorchOn} onTorchChange={setIsTorchOn} />}
          </Stack.Screen>
          <Stack.Screen name="ShortCode" component={ShortCodeScreen} />
          <Stack.Screen name="PumpCode" component={PumpCodeScreen} />
          <Stack.Screen name="Refusal" component={RefusalScreen} />
          <Stack.Screen name="Shift" component={ShiftScreen} />
          <Stack.Screen name="StationMenu" component={StationMenuScreen} />
        </>
      )}
      <Stack.Screen name="Correction" component={CorrectionScreen} />
    </Stack.Navigator>
  );
}

function AttendantContent() {
  const { t } = useTranslation('attendant');
  const userQuery = useGetMeQuery();
  const hasFill = useSelector((state) => selectActiveFill(state) !== null);

  if (!userQuery.data) {
    return (
      <Screen frame="plain" title={t('mode')}>
        <QueryState query={userQuery} />
      </Screen>
    );
  }
  // An attendant who is removed while the pump runs still records that fill.
  return userQuery.data.stationId || hasFill ? (
    <AttendantStack hasFill={hasFill} />
  ) : (
    <LinkStationScreen />
  );
}

export function AttendantScreen({ navigation }) {
  const dispatch = useDispatch();
  const isSunlightOn = useSelector(selectIsSunlightOn);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(modeClosed())),
    [dispatch, navigation],
  );

  return (
    <ThemeScope scheme={isSunlightOn ? 'sunlight' : 'dark'}>
      <AttendantContent />
    </ThemeScope>
  );
}
