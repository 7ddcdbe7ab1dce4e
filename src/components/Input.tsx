import type { ComponentType, ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInputInstance, type TextInputProps } from 'react-native';
import MaskInput, { type Mask, type MaskInputProps } from 'react-native-mask-input';
import { MAX_TEXT_SCALE, size, space } from '../common/theme';
import { useColors } from '../common/theme/themed';
import { useInputStyle, type FieldState } from './Field';

export interface InputProps extends Omit<TextInputProps, 'onChangeText' | 'style'> {
  ref?: Ref<TextInputInstance>;
  field: FieldState;
  mask?: Mask;
  /** A button inside the box, at its end. */
  accessory?: ReactNode;
  /** Lies over the box's text. */
  cover?: ReactNode;
  onChangeText(text: string): void;
}

// The library's types predate React Native's, which tell a component from its instance.
const Masked = MaskInput as ComponentType<MaskInputProps & Pick<InputProps, 'ref'>>;

export function Input({ field, accessory, cover, onChangeText, ...rest }: InputProps): ReactNode {
  const colors = useColors();
  const box = useInputStyle(field);
  return (
    <View>
      <Masked
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        accessibilityHint={field.error}
        autoComplete="off"
        autoCorrect={false}
        placeholder=""
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        {...rest}
        onChangeText={(masked) => onChangeText(masked)}
        style={[box, rest.multiline && styles.tall, accessory ? styles.beforeAccessory : null]}
      />
      {cover}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: size.row * 2, paddingTop: space.m, textAlignVertical: 'top' },
  beforeAccessory: { paddingRight: size.row },
  accessory: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
});
