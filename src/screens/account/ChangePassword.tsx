import { useRef, useState, type ReactNode } from 'react';
import { type ScrollViewInstance, type TextInputInstance } from 'react-native';
import type { ConnectProblem } from '../../common/session/connectProblem';
import { strings } from '../../common/strings';
import { Button } from '../../components/Button';
import { Overlay } from '../../components/Overlay';
import { PasswordField } from '../../components/PasswordField';
import { Content, Form, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBusy } from '../../components/useBusy';
import { useServices } from '../shared/services';
import { useOverlayExit } from '../shared/useOverlayExit';
import { SignInOutcome } from './SignInOutcome';
import { useNewPassword } from './useNewPassword';

/** Lies over Settings. */
export function ChangePassword({ onClose }: { onClose(): void }): ReactNode {
  const { session, platform } = useServices();
  const words = strings().changePassword;
  const [currentPassword, setCurrentPassword] = useState('');
  const [currentError, setCurrentError] = useState<string>();
  const [problem, setProblem] = useState<ConnectProblem | null>(null);
  const [busy, during] = useBusy();
  const scroller = useRef<ScrollViewInstance>(null);
  const currentInput = useRef<TextInputInstance>(null);
  const chosen = useNewPassword(scroller, () => void submit());
  useOverlayExit(true, onClose);

  function refuseCurrent(error: string): void {
    setCurrentError(error);
    currentInput.current?.focus();
  }

  async function submit(): Promise<void> {
    if (busy) return;
    setProblem(null);
    setCurrentError(undefined);
    const newPassword = chosen.validate();
    if (!currentPassword) return refuseCurrent(strings().fieldErrors.required(words.current));
    if (newPassword === undefined) return;
    const outcome = await during(session.changePassword({ currentPassword, newPassword }));
    if (outcome === 'wrongPassword') return refuseCurrent(words.wrong);
    if (outcome !== 'changed') return setProblem(outcome);
    onClose();
    platform.snackbar.show(words.changed);
  }

  return (
    <Overlay label={words.title} onClose={onClose}>
      <Screen
        title={words.title}
        onClose={onClose}
        footer={<Button label={words.submit} busy={busy} onPress={() => void submit()} />}
      >
        <Content ref={scroller}>
          <Text color="secondary">{words.intro}</Text>
          <Form>
            <PasswordField
              ref={currentInput}
              field={{ label: words.current, error: currentError }}
              value={currentPassword}
              enterKeyHint="next"
              submitBehavior="submit"
              onChangeText={setCurrentPassword}
              onSubmitEditing={chosen.focus}
            />
            {chosen.fields}
          </Form>
          <SignInOutcome problem={problem} scroller={scroller} />
        </Content>
      </Screen>
    </Overlay>
  );
}
