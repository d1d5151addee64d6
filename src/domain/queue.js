import {ignore} from './errors';

/** Returns a function that runs the jobs given to it one after another. */
export const createQueue = () => {
  let last = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.then(ignore, ignore);
    return result;
  };
};
