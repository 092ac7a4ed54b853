import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { useHasUnansweredAction } from '../hooks/useHasUnansweredAction';
import { useIsOnline } from '../hooks/useIsOnline';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  emphasis: { className: 'border-emphasis bg-emphasis', color: 'onEmphasis' },
  secondary: { className: 'border-border bg-surface', color: 'text' },
  muted: { className: 'border-surfaceMuted bg-surfaceMuted', color: 'text' },
  danger: { className: 'border-dangerSurface bg-dangerSurface', color: 'danger' },
};
const DISABLED = { className: 'border-surfaceMuted bg-surfaceMuted', color: 'textSecondary' };

/** Why the user cannot start a request now, or undefined. */
function useConnectionBlocker() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (useHasUnansweredAction()) {
    return t('userActions.unanswered');
  }
  return isOnline ? undefined : t('offline.title');
}

/**
 * A pill button. If `onPress` returns a promise, it shows progress and ignores taps until that
 * settles. `disabledReason` disables it and is shown below. So does `requiresConnection`, while
 * the app is offline or an earlier user action is unanswered.
 */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  disabledReason,
  requiresConnection = false,
  className = '',
  ...props
}) {
  const connectionBlocker = useConnectionBlocker();
  const [handlePress, isPending] = useAsyncAction(onPress);
  const reason = (requiresConnection && connectionBlocker) || disabledReason;
  const isBusy = isLoading || isPending;
  const isDisabled = disabled || Boolean(reason);
  const appearance = isDisabled ? DISABLED : VARIANTS[variant];

  return (
    <View className={`gap-2 ${className}`}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => handlePress()}
        className={`min-h-14 flex-row items-center justify-center gap-2 rounded-full border px-5 py-2 active:opacity-70 ${appearance.className}`}
        {...props}
      >
        {isBusy && <Spinner color={appearance.color} />}
        {!isBusy && icon && <Icon name={icon} color={appearance.color} />}
        <Text variant="section" color={appearance.color} className="shrink text-center">
          {label}
        </Text>
      </Pressable>
      {Boolean(reason) && (
        <Text variant="secondary" color="textSecondary" className="text-center">
          {reason}
        </Text>
      )}
    </View>
  );
}
