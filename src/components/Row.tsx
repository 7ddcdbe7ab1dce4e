import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type ColorName } from '../common/theme';
import { Icon, type Glyph } from './Icon';
import { Check, ChevronRight } from './icons';
import { SwitchMark } from './SwitchMark';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useBreakpoints } from './useBreakpoints';

interface ContentProps {
  glyph?: Glyph;
  title: string;
  detail?: string;
  color?: ColorName;
  /** Shown under the title. */
  children?: ReactNode;
}

function RowContent({
  glyph,
  title,
  detail,
  color,
  children,
  wide,
}: ContentProps & { wide?: boolean }): ReactNode {
  return (
    <>
      {glyph && <Icon glyph={glyph} color={color ?? 'secondary'} />}
      <View style={[styles.words, wide && styles.wide]}>
        <Text color={color}>{title}</Text>
        {detail ? (
          <Text variant="secondary" color="secondary">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
}

interface RowProps extends ContentProps {
  /** Shows that the row opens another screen. */
  opensScreen?: boolean;
  onPress?(): void;
}

export function Row({ opensScreen, onPress, ...content }: RowProps): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {opensScreen && <Icon glyph={ChevronRight} color="accent" />}
    </Tappable>
  );
}

interface ChoiceProps extends ContentProps {
  role: 'switch' | 'radio';
  checked: boolean;
  onPress(): void;
}

/** The whole row is the control, since a glove misses a switch of the system's size. */
export function ChoiceRow({ role, checked, onPress, ...content }: ChoiceProps): ReactNode {
  // Beside a switch, large text has no room for one long word.
  const stacked = useBreakpoints().largeText && role === 'switch';
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.row, stacked && styles.stacked]}
    >
      <RowContent {...content} wide={stacked} />
      {role === 'switch' ? (
        <SwitchMark checked={checked} />
      ) : (
        <View style={styles.mark}>{checked && <Icon glyph={Check} color="accent" />}</View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.row,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1, gap: 2 },
  stacked: { flexWrap: 'wrap' },
  wide: { minWidth: '100%' },
  mark: { width: 24 },
});
