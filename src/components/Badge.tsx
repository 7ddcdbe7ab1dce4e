import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../common/theme';
import { useColors } from '../common/theme/themed';
import { StatusLine, type StatusLineProps } from './StatusLine';

interface Props extends StatusLineProps {
  /** A badge for a part of this count. It is drawn inside, so that nobody adds the two up. */
  children?: ReactNode;
}

export function Badge({ children, ...status }: Props): ReactNode {
  const colors = useColors();
  const { ink, tint } = tones[status.tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint], borderColor: colors[ink] }]}>
      <View style={styles.count}>
        <StatusLine {...status} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    padding: 2,
    borderWidth: 1,
    borderRadius: radius.small,
  },
  count: { flexShrink: 1, paddingHorizontal: 6 },
});
