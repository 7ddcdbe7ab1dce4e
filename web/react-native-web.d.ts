// The package has no types. This is the one export that React Native's own types do not cover.
declare module 'react-native-web' {
  import type { ComponentProps, JSX, ReactElement } from 'react';
  import type { StyleProp, TextStyle } from 'react-native';

  export function unstable_createElement<Tag extends keyof JSX.IntrinsicElements>(
    tag: Tag,
    props: Omit<ComponentProps<Tag>, 'style'> & { style: StyleProp<TextStyle> },
  ): ReactElement;
}
