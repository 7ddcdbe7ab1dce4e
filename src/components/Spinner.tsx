import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../common/theme';
import { useColors } from '../common/theme/themed';

interface Props {
  color?: ColorName;
  /** Leave out where the words beside the spinner already say what is going on. */
  label?: string;
}

export function Spinner({ color = 'secondary', label }: Props): ReactNode {
  const colors = useColors();
  return <ActivityIndicator color={colors[color]} aria-label={label} aria-hidden={!label} />;
}
