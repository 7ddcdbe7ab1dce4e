import type { ReactNode } from 'react';
import { View, type StyleProp, type TextStyle } from 'react-native';
import { strings } from '../common/strings';
import { radius, size, space, typeScale } from '../common/theme';
import { themed } from '../common/theme/themed';
import { Icon } from './Icon';
import { CircleAlert, ScanText } from './icons';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBreakpoints } from './useBreakpoints';
import { useTextScale } from './useTextScale';

const MESSAGE_LINE_HEIGHT = 18;

export interface FieldState {
  label: string;
  optional?: boolean;
  /** The value was recognized on a page, and the user has neither edited nor confirmed it. */
  suggested?: boolean;
  error?: string;
  note?: string;
  /** Lines kept free for the error, or else the note, so that neither moves anything. */
  messageLines?: number;
}

/** The box of an input, which shows the field's state. */
export function useInputStyle({ suggested, error }: FieldState): StyleProp<TextStyle> {
  const styles = useStyles();
  return [styles.input, suggested && styles.suggested, error ? styles.invalid : null];
}

export function SuggestedMark(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon glyph={ScanText} color="waiting" size={16} />
      <Text variant="caption" color="waiting">
        {strings().field.suggested}
      </Text>
    </View>
  );
}

/** A control with its label above, and its error or note below. */
export function Field(props: FieldState & { children: ReactNode }): ReactNode {
  const { label, optional, suggested, error, note, messageLines = 0, children } = props;
  const textScale = useTextScale();
  const { largeText } = useBreakpoints();
  const lines = messageLines > 0 && largeText ? 2 : messageLines;
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="label">{label}</Text>
        {suggested && <SuggestedMark />}
        {optional && !suggested && (
          <Text variant="secondary" color="secondary">
            {strings().field.optional}
          </Text>
        )}
      </View>
      {children}
      {Boolean(error || note || lines) && (
        <View style={[styles.message, { minHeight: lines * MESSAGE_LINE_HEIGHT * textScale }]}>
          {error ? (
            <View role="alert" aria-live="polite" style={styles.error}>
              <Icon glyph={CircleAlert} color="failed" size={16} />
              <Text variant="caption" color="failed">
                {error}
              </Text>
            </View>
          ) : null}
          {note && !(error && lines > 0) ? (
            <Text
              variant={lines > 0 ? 'caption' : 'secondary'}
              color="secondary"
              // Under large text too little of a cut note would be left.
              numberOfLines={largeText ? undefined : lines || undefined}
            >
              {note}
            </Text>
          ) : null}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  field: { gap: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  error: { flexDirection: 'row', gap: space.xs },
  message: { gap: space.xs, marginBottom: space.xs },
  input: {
    fontSize: typeScale.body.fontSize,
    fontVariant: ['tabular-nums'],
    minWidth: 0,
    minHeight: size.target + space.xs,
    padding: space.m,
    borderWidth: 1,
    borderRadius: radius.group,
    borderColor: colors.outline,
    backgroundColor: colors.group,
    color: colors.text,
  },
  suggested: { borderColor: colors.waiting, backgroundColor: colors.waitingTint },
  invalid: { padding: space.m - 1, borderWidth: 2, borderColor: colors.failed },
}));
