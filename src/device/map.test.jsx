import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { map } from './map';

// The module requires its native part on import.
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class MockMapView extends Component {
    animateToRegion() {}
    render() {
      return null;
    }
  }
  return { __esModule: true, default: MockMapView };
});

const REGION = { latitude: -19, longitude: 30, latitudeDelta: 1, longitudeDelta: 1 };
const PADDING = { top: 100, bottom: 24 };

function renderMap() {
  jest.useFakeTimers();
  const onFail = jest.fn();
  render(<map.MapCanvas region={REGION} markers={[]} padding={PADDING} onFail={onFail} />);
  return onFail;
}

afterEach(() => jest.useRealTimers());

test('without a Google key, only iOS has a map', () => {
  expect(map.isAvailable).toBe(Platform.OS === 'ios');
});

test('a map that never becomes ready fails', () => {
  const onFail = renderMap();

  act(() => jest.advanceTimersByTime(10_000));

  expect(onFail).toHaveBeenCalledTimes(1);
});

test('a ready map does not fail', () => {
  const onFail = renderMap();

  act(() => screen.UNSAFE_getByType(MapView).props.onMapReady());
  act(() => jest.advanceTimersByTime(10_000));

  expect(onFail).not.toHaveBeenCalled();
});

test('a map that the keyboard has collapsed is framed only once it is tall again', () => {
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');
  renderMap();
  const { onLayout, onMapReady } = screen.UNSAFE_getByType(MapView).props;
  const setHeight = (height) => act(() => onLayout({ nativeEvent: { layout: { height } } }));
  setHeight(136);
  act(() => onMapReady());
  expect(animateToRegion).not.toHaveBeenCalled();

  setHeight(368);

  expect(animateToRegion).toHaveBeenCalledWith(REGION);
});
