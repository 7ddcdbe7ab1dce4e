import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, type ColorName } from '../common/theme';
import { useColors } from '../common/theme/themed';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'accent', fill: 'accentTint' },
  destructive: { ink: 'failed', fill: 'failedTint' },
  raised: { ink: 'accent', fill: 'group' },
  alarming: { ink: 'ground', fill: 'failed' },
  plain: { ink: 'accent', fill: null },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName | null }>;

export interface Action {
  label: string;
  look?: keyof typeof LOOKS;
  glyph?: Glyph;
  /** Quick taps in a row all count. */
  repeatable?: boolean;
  onPress(): void;
}

interface Props extends Action {
  compact?: boolean;
  /** Shows progress and ignores taps. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactNode {
  const { label, look = 'primary', glyph, compact, busy, repeatable, style, onPress } = props;
  const colors = useColors();
  const { ink, fill } = LOOKS[look];
  return (
    <Tappable
      aria-busy={busy}
      repeatable={repeatable}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[
        styles.button,
        !compact && styles.full,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        glyph && <Icon glyph={glyph} color={ink} size={compact ? 18 : 22} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered>
        {label}
      </Text>
    </Tappable>
  );
}

/** Compact buttons that share a line, and wrap under large text. */
export function ActionRow({ actions }: { actions: readonly Action[] }): ReactNode {
  if (actions.length === 0) return null;
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} look="secondary" {...action} compact style={styles.share} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.group,
  },
  full: { minHeight: size.row, paddingHorizontal: space.l, gap: space.s },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  share: { flexGrow: 1, paddingHorizontal: space.s },
});
