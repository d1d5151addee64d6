import {createContext, useContext} from 'react';

/** Whether the user has asked the system for less motion. */
export const ReducedMotionContext = createContext(false);

export const useReducedMotion = () => useContext(ReducedMotionContext);
