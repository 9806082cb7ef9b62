import {useEffect} from 'react';
import {useStore} from '../app_context';
import useScreens from '../hooks/use_screens';
import {choose, confirm, openSheet} from '../sheets/open';

/** Listens for links and for taps on notifications. Draws nothing. */
export default function Incoming() {
  const store = useStore();
  const screens = useScreens();
  useEffect(() => {
    const {links, scheduler} = store.services;
    const pickNote = async () =>
      (await openSheet('note-picker', {title: 'Add to which note?'}))?.[0];
    const ui = {...screens, choose, confirm, pickNote};
    const stops = [
      links.subscribe(delivery => store.shortcuts.receive(delivery, ui)),
      scheduler.onTapped(screens.showNote),
    ];
    return () => stops.forEach(stop => stop());
  }, [store, screens]);
  return null;
}
