import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../common/theme';
import { themed } from '../common/theme/themed';

interface Props {
  label: string;
  done: number;
  total: number;
}

/** One segment for each step, so that it reads as pages and not as a guess at time. */
export function ProgressBar({ label, done, total }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.bar}
    >
      {Array.from({ length: total }, (_, step) => (
        <View key={step} style={[styles.step, step < done && styles.done]} />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: { flexDirection: 'row', gap: 2 },
  step: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.separator },
  done: { backgroundColor: colors.sent },
}));
