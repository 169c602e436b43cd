import { useEffect, useState, type ComponentType } from 'react';

type LaterScreens = typeof import('./laterScreens');

let loaded: LaterScreens | undefined;

export const loadLaterScreens = async (): Promise<LaterScreens> =>
  (loaded ??= await import('./laterScreens'));

// Not React.lazy: it suspends even when the code is there, and React then holds
// the screen back for 300 ms.
export const later = (name: keyof LaterScreens): ComponentType<object> =>
  function LaterScreen(props) {
    const [screens, setScreens] = useState(loaded);
    useEffect(() => {
      if (!screens) {
        loadLaterScreens().then(setScreens);
      }
    }, [screens]);
    const Screen = screens?.[name] as ComponentType<object> | undefined;
    return Screen ? <Screen {...props} /> : null;
  };
