import {useEffect} from 'react';
import {useStore} from '../app_context';
import useGo from '../hooks/use_go';
import {choose, confirm, openSheet} from '../sheets/open';

/** Listens for links and for taps on notifications. Draws nothing. */
export default function Incoming() {
  const store = useStore();
  const go = useGo();
  useEffect(() => {
    const {links, scheduler} = store.services;
    const pickNote = async () =>
      (await openSheet('note-picker', {title: 'Add to which note?'}))?.[0];
    const ui = {...go, choose, confirm, pickNote};
    const stops = [
      links.subscribe(delivery => store.shortcuts.receive(delivery, ui)),
      scheduler.onTapped(go.showNote),
    ];
    return () => stops.forEach(stop => stop());
  }, [store, go]);
  return null;
}
