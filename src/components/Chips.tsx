import type { ReactNode } from 'react';
import { radius, space } from '../common/theme';
import { themed } from '../common/theme/themed';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Shortcut {
  value: string;
  title: string;
  detail?: string;
}

interface Props {
  shortcuts: readonly Shortcut[];
  /** The field's present value, whose chip is drawn as chosen. */
  value: string;
  /** They are the field's only values, and not shortcuts to typing. */
  radio?: boolean;
  /** In a row that scrolls sideways, the width at which a chip's text wraps. */
  maxWidth?: number;
  onPick(value: string): void;
}

/** Values one tap away. The parent lays them out. */
export function Chips({ shortcuts, value, radio, maxWidth, onPick }: Props): ReactNode {
  const styles = useStyles();
  return shortcuts.map((shortcut) => {
    const chosen = shortcut.value === value;
    const ink = chosen ? 'onAccent' : 'accent';
    return (
      <Tappable
        key={shortcut.value}
        {...(radio && { role: 'radio', 'aria-checked': chosen })}
        onPress={() => onPick(shortcut.value)}
        style={[styles.chip, chosen && styles.chosen, { maxWidth: maxWidth ?? '100%' }]}
      >
        <Text variant="label" color={ink}>
          {shortcut.title}
        </Text>
        {shortcut.detail ? (
          <Text variant="caption" color={ink} style={styles.detail}>
            {shortcut.detail}
          </Text>
        ) : null}
      </Tappable>
    );
  });
}

const useStyles = themed((colors) => ({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.group,
    backgroundColor: colors.accentTint,
  },
  chosen: { backgroundColor: colors.accent },
  detail: { fontWeight: '400' },
}));
