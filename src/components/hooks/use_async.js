import {useCallback, useEffect, useRef, useState} from 'react';
import useLibraryRefresh from './use_library_refresh';

function useLatest(ask) {
  const [state, setState] = useState({status: 'loading', data: undefined});
  const latest = useRef(null);
  const retry = useCallback(() => {
    const asked = (latest.current = Promise.resolve(ask()));
    const settle = next => latest.current === asked && setState(next);
    asked.then(
      data => settle({status: 'ready', data}),
      () => settle({status: 'failed', data: undefined}),
    );
  }, [ask]);
  return {...state, retry};
}

/** `{status, data, retry}` for the latest call of a memoised async function. */
export function useAsync(ask) {
  const result = useLatest(ask);
  const {retry} = result;
  useEffect(retry, [retry]);
  return result;
}

/** The same for a screen, asking again whenever the library may have changed. */
export function useLibraryQuery(ask) {
  const result = useLatest(ask);
  useLibraryRefresh(result.retry);
  return result;
}
