import {useState} from 'react';
import {useStore} from '../app_context';

/** A model that lives as long as the component. Later props are not followed. */
export default function useModel(model, props) {
  const store = useStore();
  return useState(() => store.spawn(model, props))[0];
}
