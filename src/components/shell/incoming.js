import {useEffect} from 'react';
import {useStore} from '../app_context';
import useScreens from '../hooks/use_screens';
import {choose, confirm} from '../sheets/questions';
import {openSheet} from '../sheets/queue';

const APP_WIDE = {appWide: true};

/** Listens for links and for taps on notifications. Draws nothing. */
export default function Incoming() {
  const store = useStore();
  const screens = useScreens();
  useEffect(() => {
    const {links, scheduler} = store.services;
    const pickNote = async () =>
      (
        await openSheet('note-picker', {title: 'Add to which note?'}, APP_WIDE)
      )?.[0];
    const ui = {
      ...screens,
      choose: question => choose(question, APP_WIDE),
      confirm: question => confirm(question, APP_WIDE),
      pickNote,
    };
    const stops = [
      links.subscribe(delivery => store.shortcuts.receive(delivery, ui)),
      scheduler.onTapped(screens.showNote),
    ];
    return () => stops.forEach(stop => stop());
  }, [store, screens]);
  return null;
}
