import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../common/theme';
import { useGuardedPress } from './TapGuard';

interface Props extends Omit<PressableProps, 'style' | 'onPressIn'> {
  /** Quick taps in a row all count, as on the shutter. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough for a glove, and dim while pressed. */
export function Tappable({ style, disabled, repeatable, onPress, ...rest }: Props): ReactNode {
  const press = useGuardedPress(onPress, repeatable);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      {...press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
