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
  onPick(value: string): void;
}

/** Values one tap away. The parent lays them out. */
export function Chips({ shortcuts, value, radio, onPick }: Props): ReactNode {
  const styles = useStyles();
  return shortcuts.map((shortcut) => {
    const chosen = shortcut.value === value;
    const ink = chosen ? 'onAccent' : 'accent';
    return (
      <Tappable
        key={shortcut.value}
        {...(radio && { role: 'radio', 'aria-checked': chosen })}
        onPress={() => onPick(shortcut.value)}
        style={[styles.chip, chosen && styles.chosen]}
      >
        <Text variant="label" color={ink} numberOfLines={radio ? undefined : 1}>
          {shortcut.title}
        </Text>
        {shortcut.detail ? (
          <Text variant="caption" color={ink} numberOfLines={1} style={styles.detail}>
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
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.group,
    backgroundColor: colors.accentTint,
  },
  chosen: { backgroundColor: colors.accent },
  detail: { fontWeight: '400', maxWidth: 148 },
}));
