import type { ReactNode } from 'react';
import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';
import { MAX_TEXT_SCALE, typeScale, type ColorName, type TextVariant } from '../common/theme';
import { useColors } from '../common/theme/themed';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Marks the text as a heading of this level. */
  heading?: 1 | 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  heading,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <PlainText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        variants[variant],
        styles.text,
        centered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
