import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { palettes } from '../../constants/theme';

function createTheme(scheme) {
  const colors = palettes[scheme];
  const variables = Object.entries(colors).map(([token, color]) => [`--color-${token}`, color]);
  return { scheme, colors, variables: vars(Object.fromEntries(variables)) };
}

const themes = Object.fromEntries(Object.keys(palettes).map((name) => [name, createTheme(name)]));
const ThemeContext = createContext(themes.light);

/** Applies the palette named `scheme` to the colour classes and to useTheme() in `children`. */
export function ThemeScope({ scheme, className = 'flex-1', children }) {
  return (
    <ThemeContext value={themes[scheme]}>
      <View className={className} style={themes[scheme].variables}>
        {children}
      </View>
    </ThemeContext>
  );
}

/** @returns {{scheme: keyof typeof palettes, colors: typeof palettes.light}} */
export function useTheme() {
  return useContext(ThemeContext);
}
