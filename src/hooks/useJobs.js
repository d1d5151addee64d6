import {useDispatch} from 'react-redux';
import {jobs} from '~redux/reducers/jobs';

const bound = new WeakMap();

/** Every job as a function that resolves to its result or rejects with its error. */
export const useJobs = () => {
  const dispatch = useDispatch();
  if (!bound.has(dispatch)) {
    const entries = Object.entries(jobs).map(([name, job]) => [
      name,
      argument => dispatch(job(argument)).unwrap(),
    ]);
    bound.set(dispatch, Object.fromEntries(entries));
  }
  return bound.get(dispatch);
};
