import {useCallback, useEffect, useRef, useState} from 'react';
import {causeOf} from '../../rules/refusal';
import {useStore} from '../app_context';
import useLibraryRefresh from './use_library_refresh';

function useLatest(load) {
  const [state, setState] = useState({status: 'loading', data: undefined});
  const {log} = useStore().services;
  const latest = useRef(null);
  const retry = useCallback(() => {
    const request = (latest.current = Promise.resolve(load()));
    const settle = next => latest.current === request && setState(next);
    request.then(
      data => settle({status: 'ready', data}),
      error => {
        log.record('Loading a screen', error);
        settle({status: 'failed', cause: causeOf(error)});
      },
    );
  }, [load, log]);
  return {...state, retry};
}

/** `{status, data, retry}` for the latest call of a memoised async function. */
export function useAsync(load) {
  const result = useLatest(load);
  const {retry} = result;
  useEffect(retry, [retry]);
  return result;
}

/** The same for a screen, asking again whenever the library may have changed. */
export function useLibraryQuery(load) {
  const result = useLatest(load);
  useLibraryRefresh(result.retry);
  return result;
}
