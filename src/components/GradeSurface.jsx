import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { closedPassColors, gradeColors } from '../constants/theme';

/** A view on the gradient of `grade`, or on grey with `isClosed`. Use 'onCharcoal' text on it. */
export function GradeSurface({ grade, isClosed = false, className = '', children, ...props }) {
  const { gradient } = isClosed ? closedPassColors : gradeColors[grade];

  return (
    <View className={`overflow-hidden ${className}`} {...props}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
