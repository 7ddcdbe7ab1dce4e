import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewInstance, type TextInputInstance } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '../common/strings';
import type { Trouble } from '../common/strings/connectProblems';
import { space } from '../common/theme';
import { Banner } from '../components/Banner';
import { ActionRow, Button, type Action } from '../components/Button';
import { Field, type FieldState } from '../components/Field';
import { IconButton } from '../components/IconButton';
import { Eye, EyeOff, Lock, UserRound } from '../components/icons';
import { Input } from '../components/Input';
import { Intro } from '../components/Intro';
import { Content, Screen } from '../components/Screen';
import { useBusy } from '../components/useBusy';
import type { ScreenProps } from './routes';
import { useServices } from './shared/services';

const words = strings.signIn;

/** With an account on the device, this is the prompt after a session has ended. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { session } = useServices();
  const server = useStore(session.state, (state) => state.server);
  const [account] = useState(() => session.state.getState().account);
  const [username, setUsername] = useState(account?.username ?? '');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const [busy, during] = useBusy();
  const scroller = useRef<ScrollViewInstance>(null);
  const usernameInput = useRef<TextInputInstance>(null);
  const passwordInput = useRef<TextInputInstance>(null);

  const required = (label: string, text: string): FieldState => ({
    label,
    error: submitted && !text ? strings.fieldErrors.required(label) : undefined,
  });
  const usernameField = required(words.username, username.trim());
  const passwordField = required(words.password, password);

  async function submit(): Promise<void> {
    if (busy) return;
    setSubmitted(true);
    setTrouble(null);
    if (!username.trim()) return usernameInput.current?.focus();
    if (!password) return passwordInput.current?.focus();
    const failure = await during(session.signIn(username, password));
    setTrouble(failure);
    // For a first or a different user, the navigator starts afresh by itself.
    const sameUser = account && account.userId === session.state.getState().account?.userId;
    if (!failure && sameUser && navigation.isFocused()) navigation.goBack();
  }

  const otherWays: Action[] = [
    ...(account ? [{ label: words.continueOffline, onPress: navigation.goBack }] : []),
    { label: words.changeServer, look: 'plain', onPress: () => navigation.navigate('ServerSetup') },
  ];

  return (
    <Screen footer={<Button label={words.submit} busy={busy} onPress={() => void submit()} />}>
      <Content ref={scroller}>
        <Intro
          glyph={UserRound}
          title={words.title}
          body={`${server?.serverName}\n${server?.baseUrl}`}
        />
        {account && (
          <Banner tone="waiting" glyph={Lock} title={words.again} body={words.queueKept} />
        )}
        {/* Password managers look for a form. */}
        <View role="form" style={styles.form}>
          <Field {...usernameField}>
            <Input
              ref={usernameInput}
              field={usernameField}
              value={username}
              autoComplete="username"
              autoCapitalize="none"
              enterKeyHint="next"
              submitBehavior="submit"
              onChangeText={setUsername}
              onSubmitEditing={() => passwordInput.current?.focus()}
            />
          </Field>
          <Field {...passwordField}>
            <Input
              ref={passwordInput}
              field={passwordField}
              value={password}
              secureTextEntry={!revealed}
              autoComplete="current-password"
              autoCapitalize="none"
              enterKeyHint="go"
              accessory={
                <IconButton
                  glyph={revealed ? EyeOff : Eye}
                  label={revealed ? words.hide : words.show}
                  onPress={() => setRevealed(!revealed)}
                />
              }
              onChangeText={setPassword}
              onSubmitEditing={() => void submit()}
            />
          </Field>
        </View>
        {trouble && (
          <View onLayout={() => scroller.current?.scrollToEnd()}>
            <Banner tone="failed" title={trouble.title} body={trouble.advice} />
          </View>
        )}
        <ActionRow actions={otherWays} />
      </Content>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: space.l } });
