import { useState, type ReactNode } from 'react';
import { strings } from '../common/strings';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Eye, EyeOff } from './icons';
import { Input, type InputProps } from './Input';

export function PasswordField(input: InputProps): ReactNode {
  const [revealed, setRevealed] = useState(false);
  const { show, hide } = strings().signIn;
  return (
    <Field {...input.field}>
      <Input
        secureTextEntry={!revealed}
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        accessory={
          <IconButton
            glyph={revealed ? EyeOff : Eye}
            label={revealed ? hide : show}
            onPress={() => setRevealed(!revealed)}
          />
        }
        {...input}
      />
    </Field>
  );
}
