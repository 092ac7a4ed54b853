import { Platform } from 'react-native';

/** A link to the phone's maps app. Any Android maps app opens `geo:`, with or without Google. */
export function buildDirectionsUrl({ lat, lng, name }) {
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
  }
  // Parentheses delimit the label.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:0,0?q=${lat},${lng}(${label})`;
}
