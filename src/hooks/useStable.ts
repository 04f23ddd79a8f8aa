import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for a component's whole life that calls the latest `action`, so that a new one redraws nothing. */
export function useStable<A extends unknown[], R>(action: (...args: A) => R): (...args: A) => R {
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });
  return useCallback((...args: A) => latest.current(...args), []);
}
