import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {useDevice} from '~context/device';
import {ignore} from '~domain/errors';
import {surroundingsOf, surroundingsRead} from '~redux/reducers/sessionSlice';
import {useJobs} from './useJobs';
import {useSession} from './useSession';

const MIDNIGHT_CHECK_MS = 60_000;

const onForeground = action => {
  const listener = AppState.addEventListener('change', state => {
    if (state === 'active') {
      action();
    }
  });
  return () => listener.remove();
};

/** Opens the data, then keeps the day, the language and Pro up to date. */
export const useLaunch = () => {
  const device = useDevice();
  const dispatch = useDispatch();
  const {openData, sweepFiles, verifyPro} = useJobs();
  const isOpen = useSession().phase === 'open';

  useEffect(() => {
    // A failure is in the session, where its own screen shows it.
    openData().catch(ignore);
  }, [openData]);

  useEffect(() => {
    const look = () => dispatch(surroundingsRead(surroundingsOf(device)));
    const timer = setInterval(look, MIDNIGHT_CHECK_MS);
    const stop = onForeground(look);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [device, dispatch]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    // Nothing waits for the store, and without an answer Pro stays as it is.
    const verify = () => verifyPro(verify).catch(ignore);
    verify();
    sweepFiles();
    return onForeground(verify);
  }, [isOpen, sweepFiles, verifyPro]);
};
