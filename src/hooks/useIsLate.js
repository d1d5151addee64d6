import {useEffect, useState} from 'react';

// Most reads are done before this, and a sign of waiting would only flicker.
const PATIENCE_MS = 200;

export const useIsLate = () => {
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isLate;
};
