import type { ReactNode } from 'react';

const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

// react-native-web's Image draws three times and loads twice before a picture shows.
export function CoverImage({ uri }: { uri: string }): ReactNode {
  return <img src={uri} alt="" draggable={false} style={COVER} />;
}
