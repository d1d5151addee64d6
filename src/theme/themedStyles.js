import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {light} from './colors';

export const PaletteContext = createContext(light);

export const useColors = () => useContext(PaletteContext);

/** Returns a hook for a StyleSheet, which is built once for each palette. */
export const themedStyles = describe => {
  const sheets = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) {
      sheets.set(colors, StyleSheet.create(describe(colors)));
    }
    return sheets.get(colors);
  };
};
