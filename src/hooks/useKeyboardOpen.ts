import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export const useKeyboardOpen = (): boolean => {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return open;
};
