import {createContext, useContext} from 'react';

/** The `device` that App was given. */
export const DeviceContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);
