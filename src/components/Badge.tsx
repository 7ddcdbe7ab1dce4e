import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../common/theme';
import { useColors } from '../common/theme/themed';
import { StatusLine, type StatusLineProps } from './StatusLine';

export function Badge(props: StatusLineProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[props.tone].tint] }]}>
      <StatusLine {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
});
