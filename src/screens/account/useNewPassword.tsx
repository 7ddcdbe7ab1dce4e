import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { View, type ScrollViewInstance, type TextInputInstance } from 'react-native';
import { MIN_PASSWORD_LENGTH, newPasswordProblem } from '../../common/api/protocol';
import { strings } from '../../common/strings';
import { PasswordField } from '../../components/PasswordField';

interface NewPassword {
  fields: ReactNode;
  focus(): void;
  /** The password, or undefined once what is wrong with it is shown. */
  validate(): string | undefined;
}

/** The two fields in which a password is chosen. They are the last in `scroller`. */
export function useNewPassword(
  scroller: RefObject<ScrollViewInstance | null>,
  onSubmit: () => void,
): NewPassword {
  const words = strings().newPassword;
  const [password, setPassword] = useState('');
  const [repeated, setRepeated] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const first = useRef<TextInputInstance>(null);
  const second = useRef<TextInputInstance>(null);
  const problem = newPasswordProblem(password);
  const differs = !problem && repeated !== password;
  const error =
    problem === 'tooShort' ? words.tooShort(MIN_PASSWORD_LENGTH) : problem && words[problem];

  const rule = words.rule(MIN_PASSWORD_LENGTH);

  const fields = (
    <>
      <PasswordField
        ref={first}
        field={{ label: words.label, ...(submitted && error ? { error } : { note: rule }) }}
        value={password}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={setPassword}
        onSubmitEditing={() => second.current?.focus()}
      />
      {/* The focus brings only the input into view, and not the error under it. */}
      <View onLayout={() => submitted && differs && scroller.current?.scrollToEnd()}>
        <PasswordField
          ref={second}
          field={{ label: words.repeat, error: submitted && differs ? words.differs : undefined }}
          value={repeated}
          autoComplete="new-password"
          onChangeText={setRepeated}
          onSubmitEditing={onSubmit}
        />
      </View>
    </>
  );

  return {
    fields,
    focus: () => first.current?.focus(),
    validate() {
      setSubmitted(true);
      if (!problem && !differs) return password;
      (problem ? first : second).current?.focus();
      return undefined;
    },
  };
}
