import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { useHasUnansweredAction } from '../hooks/useHasUnansweredAction';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { IconCircle } from './IconCircle';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

/**
 * It cannot be dismissed while a promise from `onConfirm` is pending, unless the response was lost.
 * With `requiresAnswer` only its buttons dismiss it. The caller closes it.
 */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  icon = 'help-outline',
  isDestructive = false,
  tone = isDestructive ? 'danger' : 'accent',
  requiresAnswer = false,
  confirmLabel,
  cancelLabel,
  requiresConnection = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  // A mutation keeps its `error`, which must not show again when the dialog reopens.
  const [dismissedError, setDismissedError] = useState(null);
  const [confirm, isPending] = useAsyncAction(() => {
    setDismissedError(null);
    return onConfirm();
  });
  // A dialog that was closed and reopened is not pending, although its action can be.
  const isUnanswered = useHasUnansweredAction() && (isPending || requiresConnection);
  const isDismissible = !isPending || isUnanswered;

  function cancelIfDismissible() {
    if (isDismissible) {
      setDismissedError(error);
      onCancel();
    }
  }

  return (
    <ModalFrame
      label={title}
      isVisible={isVisible}
      onClose={() => !requiresAnswer && cancelIfDismissible()}
      className="items-center justify-center px-5 pb-8"
    >
      <View className="w-full max-w-sm shrink rounded-sheet bg-surface">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5">
          <View className="items-center gap-2 pb-1">
            <IconCircle name={icon} tone={tone} size={64} />
            <Text role="heading" variant="heading" className="pt-1 text-center">
              {title}
            </Text>
            <Text color="textSecondary" className="text-center">
              {message}
            </Text>
          </View>
          {children}
          {error !== dismissedError && <ErrorBanner error={error} />}
          <Button
            label={confirmLabel ?? t('actions.confirm')}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isPending}
            requiresConnection={requiresConnection}
            onPress={confirm}
          />
          <Button
            label={isUnanswered ? t('actions.close') : (cancelLabel ?? t('actions.cancel'))}
            variant="secondary"
            disabled={!isDismissible}
            onPress={cancelIfDismissible}
          />
        </ScrollView>
      </View>
    </ModalFrame>
  );
}
