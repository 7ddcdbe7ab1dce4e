import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '../common/theme';
import { useColors } from '../common/theme/themed';

/** Decoration only: the words beside it, or `Loading`, say what is going on. */
export function Spinner({ color = 'secondary' }: { color?: ColorName }): ReactNode {
  const colors = useColors();
  // On a phone, the indicator itself ignores `aria-` props.
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
