import {useEffect, useState} from 'react';

/** False at first, then true: for what would only flash if the wait were short. */
export default function useDelay(ms) {
  const [hasPassed, setHasPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasPassed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasPassed;
}
