import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { Screen } from './Screen';
import { Text } from './Text';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const KEYBOARD_HEIGHT = 300;
const KEYBOARD_EVENTS = Platform.select({
  ios: { show: 'keyboardWillShow', hide: 'keyboardWillHide' },
  android: { show: 'keyboardDidShow', hide: 'keyboardDidHide' },
});

const Stack = createNativeStackNavigator();

async function renderScreen(props) {
  render(
    <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Form">{() => <Screen {...props} />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaProvider>,
  );
  const layoutEvent = { nativeEvent: { layout: FRAME }, persist: jest.fn() };
  await act(async () => fireEvent(screen.getByTestId('screen'), 'layout', layoutEvent));
}

function emitKeyboardEvent(name) {
  const endCoordinates = { screenY: FRAME.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return act(async () => DeviceEventEmitter.emit(KEYBOARD_EVENTS[name], { endCoordinates }));
}

const footer = <Text>Pay</Text>;

describe('safe areas', () => {
  test('content starts below the status bar', async () => {
    await renderScreen();

    const { height } = screen.getByTestId('status-bar-spacer').props.style;
    expect(height).toBeGreaterThanOrEqual(INSETS.top);
  });

  test('the footer ends above the home bar', async () => {
    await renderScreen({ footer });

    expect(screen.getByTestId('screen-footer')).toHaveStyle({
      paddingBottom: INSETS.bottom + spacing.card,
    });
  });
});

describe('the keyboard', () => {
  afterEach(() => emitKeyboardEvent('hide'));

  test('shortens the body by its height', async () => {
    await renderScreen();

    await emitKeyboardEvent('show');

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  test('lifts the footer, with no gap for the home bar', async () => {
    await renderScreen({ footer });

    await emitKeyboardEvent('show');

    expect(screen.getByTestId('screen')).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
    });
  });

  test('leaves no gap once it is hidden', async () => {
    await renderScreen({ footer });
    await emitKeyboardEvent('show');

    await emitKeyboardEvent('hide');

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
  });
});
