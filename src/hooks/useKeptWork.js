import {useEffect, useMemo} from 'react';
import {AppState} from 'react-native';
import {ignore} from '~domain/errors';
import {useJobs} from './useJobs';
import {useSteady} from './useSteady';

const KEEP_EVERY_MS = 300;

/**
 * Keeps the editor's unsaved work in the database, so that it outlives the app.
 * `readWork` returns the work, or null when nothing is unsaved. A failure here
 * is silent: the form still holds everything, and saving reports its own.
 */
export const useKeptWork = (documentId, readWork) => {
  const {keepWork, discardWork} = useJobs();
  const currentWork = useSteady(readWork);

  const keeper = useMemo(() => {
    let timer = null;
    let isKept = false;
    let isPaused = false;
    const discard = () => discardWork(documentId).catch(ignore);
    const flush = () => {
      if (timer === null || isPaused) {
        return;
      }
      clearTimeout(timer);
      timer = null;
      const work = currentWork();
      if (work) {
        keepWork(work).catch(ignore);
      } else if (isKept) {
        discard();
      }
      isKept = Boolean(work);
    };
    return {
      flush,
      noteChange: () => {
        timer ??= setTimeout(flush, KEEP_EVERY_MS);
      },
      /** A save drops the kept work itself, so nothing may be kept after one. */
      endWith: async save => {
        isPaused = true;
        try {
          return await save();
        } catch (error) {
          isPaused = false;
          flush();
          throw error;
        }
      },
      abandon: () => {
        isPaused = true;
        discard();
      },
    };
  }, [documentId, currentWork, keepWork, discardWork]);

  useEffect(() => {
    const listener = AppState.addEventListener('change', keeper.flush);
    return () => {
      listener.remove();
      keeper.flush();
    };
  }, [keeper]);

  return keeper;
};
