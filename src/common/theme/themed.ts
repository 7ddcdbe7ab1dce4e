import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from './index';

/** The app provides the system's scheme. The camera and the page preview provide dark. */
export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return palettes[useContext(SchemeContext)];
}

type Sheet = Parameters<typeof StyleSheet.create>[0];

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function themed<const Styles extends Sheet>(
  build: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}
