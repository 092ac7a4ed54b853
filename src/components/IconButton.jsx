import { Pressable, View } from 'react-native';

import { Icon } from './Icon';

const VARIANTS = {
  onPrimary: { className: 'bg-primaryTint', color: 'onPrimary' },
  muted: { className: 'bg-surfaceMuted', color: 'text' },
  accent: { className: 'bg-accentSurface', color: 'accent' },
  plain: { className: '', color: 'text' },
};

/** A round 48-point button. `label` is its accessible name. */
export function IconButton({ icon, label, variant = 'muted', disabled = false, ...props }) {
  const { className, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className="active:opacity-60"
      {...props}
    >
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${className} ${disabled ? 'opacity-40' : ''}`}
      >
        <Icon name={icon} color={color} />
      </View>
    </Pressable>
  );
}
