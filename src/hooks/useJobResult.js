import {useEffect, useState} from 'react';
import {useJobs} from './useJobs';

/** Runs a job when a screen opens, and gives its result the way `useRead` does. */
export const useJobResult = (name, argument) => {
  const job = useJobs()[name];
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    job(argument).then(
      data => isCurrent && setResult({data}),
      error => isCurrent && setResult({error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [job, argument, attempt]);

  const retry = () => {
    setResult({});
    setAttempt(attempt + 1);
  };
  return {...result, retry};
};
