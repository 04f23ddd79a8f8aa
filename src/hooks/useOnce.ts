import { useRef } from 'react';

/** Ignores calls while an action runs and after it has succeeded. The call that runs it gets its promise. */
export function useOnce<A extends unknown[]>(
  action: (...args: A) => Promise<boolean>,
): (...args: A) => Promise<unknown> | undefined {
  const spent = useRef(false);
  return (...args) => {
    if (spent.current) return undefined;
    spent.current = true;
    return action(...args).then((succeeded) => (spent.current = succeeded));
  };
}
