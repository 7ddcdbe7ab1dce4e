import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../common/theme';
import { useColors } from '../common/theme/themed';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the word beside it, or its button's label, carries the meaning. */
export function Icon({ glyph: Shape, color = 'text', size = 24 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={size > 32 ? 1.6 : 2} />
    </View>
  );
}
