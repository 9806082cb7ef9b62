import {useCallback, useEffect, useRef, useState} from 'react';
import useFresh from './use_fresh';

function useLatest(ask) {
  const [state, setState] = useState({status: 'loading', answer: undefined});
  const latest = useRef(null);
  const retry = useCallback(() => {
    const asked = (latest.current = Promise.resolve(ask()));
    const settle = next => latest.current === asked && setState(next);
    asked.then(
      answer => settle({status: 'ready', answer}),
      () => settle({status: 'failed', answer: undefined}),
    );
  }, [ask]);
  return {...state, retry};
}

/** `{status, answer, retry}` for the latest call of a memoised async function. */
export function useAnswer(ask) {
  const result = useLatest(ask);
  const {retry} = result;
  useEffect(retry, [retry]);
  return result;
}

/** The same for a screen, asking again whenever the library may have changed. */
export function useFreshAnswer(ask) {
  const result = useLatest(ask);
  useFresh(result.retry);
  return result;
}
