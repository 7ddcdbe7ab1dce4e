import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../common/theme';
import { themed } from '../common/theme/themed';

/** The picture of a switch. The control around it takes the tap. */
export function SwitchMark({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={[styles.knob, checked && styles.knobOn]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { width: 56, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 28, height: 28, borderRadius: radius.round, backgroundColor: colors.group },
  knobOn: { backgroundColor: colors.onAccent },
}));
