import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

/** Fills its parent, cropping the picture to fit. */
export function CoverImage({ uri }: { uri: string }): ReactNode {
  return <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />;
}
