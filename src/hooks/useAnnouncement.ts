import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the message, unless its screen is behind another. */
export const useAnnouncement = (message: string | undefined): void => {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (message && screen?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, screen]);
};
