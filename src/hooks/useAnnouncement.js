import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True for components that stay mounted under another screen or under the lock. */
export const IsHiddenContext = createContext(false);

/** Has the screen reader speak `text` whenever it changes on screen. iOS has no live regions. */
export function useAnnouncement(text) {
  const isHidden = useContext(IsHiddenContext);

  useEffect(() => {
    if (text && !isHidden) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isHidden, text]);
}
