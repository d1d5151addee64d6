import {useCallback, useInsertionEffect, useRef} from 'react';

/** A function that never changes, and always calls the latest `handler`. */
export const useSteady = handler => {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
};
