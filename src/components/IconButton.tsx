import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type ColorName } from '../common/theme';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  label: string;
  /** A word under the icon. It must be part of the label, so that voice control finds it. */
  caption?: string;
  color?: ColorName;
  disabled?: boolean;
  repeatable?: boolean;
  onPress(): void;
}

export function IconButton(props: Props): ReactNode {
  const { glyph, label, caption, color = 'accent', ...press } = props;
  return (
    <Tappable aria-label={label} {...press} style={styles.button}>
      <Icon glyph={glyph} color={color} size={26} />
      {caption && (
        <Text variant="caption" color={color} centered>
          {caption}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.xs },
});
