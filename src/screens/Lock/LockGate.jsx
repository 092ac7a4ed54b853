import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsLocked } from '../../features/Lock/lockSlice';
import { IsHiddenContext } from '../../hooks/useAnnouncement';
import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so typed text and links survive. */
export function LockGate({ children }) {
  const { t } = useTranslation('profile');
  const isLocked = useSelector(selectIsLocked);

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} className="flex-1">
        <IsHiddenContext value={isLocked}>{children}</IsHiddenContext>
      </View>
      {isLocked && (
        <View role="dialog" aria-modal aria-label={t('lock.title')} className="absolute inset-0">
          <LockScreen />
        </View>
      )}
    </>
  );
}
