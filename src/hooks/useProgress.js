import {useState} from 'react';

const STEPS = 50;

/**
 * Returns `[progress, withProgress]`. `withProgress(task)` hands the task an
 * `onProgress`; `progress` runs from 0 to 1 meanwhile, and is otherwise null.
 */
export const useProgress = () => {
  const [progress, setProgress] = useState(null);
  const onProgress = done => setProgress(Math.floor(done * STEPS) / STEPS);
  return [progress, task => task(onProgress).finally(() => setProgress(null))];
};
