import { useEffect, useState, type RefObject } from 'react';
import { View } from 'react-native';

import { useScroller } from '../Body';

/** Brings a wrong field into view with its message when it is focused. Returns its `onFocus`. */
export function useRevealOnFocus(box: RefObject<View | null>, invalid: boolean) {
  const scroller = useScroller();
  const [focuses, setFocuses] = useState(0);
  useEffect(() => {
    if (focuses > 0 && invalid) scroller?.reveal(box.current);
  }, [box, focuses, invalid, scroller]);
  return () => setFocuses((count) => count + 1);
}
