import {useEffect, useState} from 'react';

const FIRST = 8;
const STEP = 12;

/** The first screenful of a long list at once, and the rest in small steps. */
export const useGrowingList = items => {
  const [limit, setLimit] = useState(items.length > FIRST ? FIRST : Infinity);
  const count = items.length;

  useEffect(() => {
    const grow = () => setLimit(limit + STEP < count ? limit + STEP : Infinity);
    const timer = limit < Infinity ? setTimeout(grow, 20) : undefined;
    return () => clearTimeout(timer);
  }, [limit, count]);

  return limit < count ? items.slice(0, limit) : items;
};
