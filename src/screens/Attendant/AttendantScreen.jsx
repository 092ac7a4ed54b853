import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { QueryState, Screen } from '../../components';
import { palettes } from '../../constants/theme';
import { modeClosed, modeOpened } from '../../features/Attendant/attendantSlice';
import { useOfflineReadiness } from '../../features/Attendant/useOfflineReadiness';
import { ThemeScope } from '../../features/Theme/ThemeScope';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { LinkStationScreen } from './LinkStationScreen';
import { RecordRedemptionScreen } from './RecordRedemptionScreen';
import { RefusalScreen } from './RefusalScreen';
import { ScannerScreen } from './ScannerScreen';
import { ShiftScreen } from './ShiftScreen';
import { ShortCodeScreen } from './ShortCodeScreen';
import { StationMenuScreen } from './StationMenuScreen';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: palettes.dark.background },
};

function AttendantStack() {
  const dispatch = useDispatch();
  useOfflineReadiness();

  useEffect(() => {
    dispatch(modeOpened());
  }, [dispatch]);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="ShortCode" component={ShortCodeScreen} />
      <Stack.Screen name="Refusal" component={RefusalScreen} />
      <Stack.Screen name="RecordRedemption" component={RecordRedemptionScreen} />
      <Stack.Screen name="Shift" component={ShiftScreen} />
      <Stack.Screen name="StationMenu" component={StationMenuScreen} />
    </Stack.Navigator>
  );
}

function AttendantContent() {
  const { t } = useTranslation('attendant');
  const userQuery = useGetMeQuery();

  if (!userQuery.data) {
    return (
      <Screen frame="dark" title={t('mode')}>
        <QueryState query={userQuery} />
      </Screen>
    );
  }
  return userQuery.data.stationId ? <AttendantStack /> : <LinkStationScreen />;
}

export function AttendantScreen({ navigation }) {
  const dispatch = useDispatch();

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(modeClosed())),
    [dispatch, navigation],
  );

  return (
    <ThemeScope scheme="dark">
      <AttendantContent />
    </ThemeScope>
  );
}
