import {useMemo, useReducer, useState} from 'react';
import {useLocale} from '~context/locale';
import {periodRange} from '~domain/dates';
import {labelsOf} from '~domain/status';

const NONE = {search: '', type: null, status: null, period: null, range: null};

/** Drops a status that the chosen type cannot have. */
const withChanges = (choices, changes) => {
  const next = {...choices, ...changes};
  return labelsOf(next.type).includes(next.status)
    ? next
    : {...next, status: null};
};

/** The list's filter. A new `request`, such as the Dashboard's, replaces it. */
export const useDocumentFilter = request => {
  const {today} = useLocale();
  const [choices, choose] = useReducer(withChanges, {...NONE, ...request});
  const [seenRequest, setSeenRequest] = useState(request);
  if (request !== seenRequest) {
    setSeenRequest(request);
    choose({...NONE, ...request});
  }

  const filter = useMemo(() => {
    const {search, type, status, period, range} = choices;
    const days = period === 'custom' ? range : periodRange(period, today);
    return {search: search.trim(), type, status, today, ...days};
  }, [choices, today]);

  return {
    choices,
    filter,
    isFiltered: Boolean(
      filter.search || filter.type || filter.status || filter.from,
    ),
    choose,
    clear: () => choose(NONE),
  };
};
