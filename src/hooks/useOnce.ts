import { useRef } from 'react';

/** Ignores calls while an action runs and after it has succeeded, so that a double tap acts once. */
export function useOnce<A extends unknown[]>(action: (...args: A) => Promise<boolean>): (...args: A) => void {
  const spent = useRef(false);
  return (...args) => {
    if (spent.current) return;
    spent.current = true;
    void action(...args).then((succeeded) => (spent.current = succeeded));
  };
}
