import {createContext, useContext} from 'react';

/** Takes the focused field, or null, and keeps it scrolled into view. */
export const RevealContext = createContext(() => {});

export const useReveal = () => useContext(RevealContext);
