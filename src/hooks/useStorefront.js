import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useJobs} from './useJobs';

const PATIENCE_MS = 8000;

/**
 * Talks to the store. `waitingFor` is the job under way, and `outcome` is how
 * the last one ended: `{status}` or `{error}`. A silent store counts as
 * unavailable unless its own sheet is in front, and a late answer still counts.
 */
export const useStorefront = () => {
  const jobs = useJobs();
  const [price, setPrice] = useState(null);
  const [state, setState] = useState({});
  const timer = useRef(null);
  useEffect(() => () => clearInterval(timer.current), []);

  const request = useCallback(
    async name => {
      if (timer.current) {
        return;
      }
      const finish = outcome => {
        clearInterval(watch);
        if (timer.current === watch || !timer.current) {
          timer.current = null;
          setState({outcome});
        }
      };
      const watch = setInterval(() => {
        if (AppState.currentState === 'active') {
          finish({error: {code: 'storeUnavailable'}});
        }
      }, PATIENCE_MS);
      timer.current = watch;
      setState({waitingFor: name});
      try {
        const answer = await jobs[name]();
        setPrice(known => answer.price ?? known);
        finish(answer);
      } catch (error) {
        finish({error});
      }
    },
    [jobs],
  );

  return {...state, price, request};
};
