import {createContext, useContext} from 'react';

/** `{store, views}`, from the entry point. */
export const AppContext = createContext(null);

export const useStore = () => useContext(AppContext).store;

/** The platform's own `EditorFrame`, `Menu` and `DatePicker`. */
export const useViews = () => useContext(AppContext).views;
