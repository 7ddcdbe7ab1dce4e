import { useState, type ReactNode } from 'react';
import { strings } from '../common/strings';
import { Field, type FieldState } from './Field';
import { IconButton } from './IconButton';
import { Eye, EyeOff } from './icons';
import { Input, type InputProps } from './Input';

interface Props extends InputProps {
  field: FieldState;
  note?: string;
}

export function PasswordField({ note, ...input }: Props): ReactNode {
  const [revealed, setRevealed] = useState(false);
  const { show, hide } = strings().signIn;
  return (
    <Field {...input.field} note={note}>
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
