import {createContext, useContext} from 'react';

/** `{width, fontScale, isNarrow, isShort}`. Large text makes a window both sooner. */
export const RoomContext = createContext(null);

export const useRoom = () => useContext(RoomContext);
