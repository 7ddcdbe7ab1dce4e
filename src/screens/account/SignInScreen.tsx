import { useRef, useState, type ReactNode } from 'react';
import { type ScrollViewInstance, type TextInputInstance } from 'react-native';
import { useStore } from 'zustand';
import { belongsTo } from '../../common/model/capture';
import { countCaptures } from '../../common/queries/captures';
import { isAnotherName, offlineAccount } from '../../common/session/sessionState';
import type { ConnectProblem } from '../../common/session/connectProblem';
import { strings, type Strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import { ActionRow, Button, type Action } from '../../components/Button';
import { Field, type FieldState } from '../../components/Field';
import { Lock, UserRound } from '../../components/icons';
import { Input } from '../../components/Input';
import { Intro } from '../../components/Intro';
import { PasswordField } from '../../components/PasswordField';
import { Content, Form, Screen } from '../../components/Screen';
import { useBusy } from '../../components/useBusy';
import { InvitationForm } from './InvitationForm';
import { SignInOutcome } from './SignInOutcome';
import { useOtherLanguage } from './useOtherLanguage';
import type { ScreenProps } from '../routes';
import { useCaptures, useServices } from '../shared/services';
import { useDialog } from '../shared/useDialog';

const words = (): Strings['signIn'] => strings().signIn;

/** Tells why the last user must sign in. The account is read once, so that the form does not move later. */
function LastUserBanner(): ReactNode {
  const [{ account, lastAccount }] = useState(useServices().session.state.getState);
  const hasUnsent = useCaptures((all) => countCaptures(all, lastAccount).unsent > 0);
  const again = account
    ? words().again
    : lastAccount?.refused && words().refused(lastAccount.displayName);
  if (again) return <Banner tone="waiting" glyph={Lock} title={again} body={words().queueKept} />;
  if (!lastAccount || !hasUnsent) return null;
  const title = words().workKept(lastAccount.displayName);
  return <Banner tone="neutral" title={title} body={words().workKeptBody} />;
}

/** With an account on the device, this is the prompt after a session has ended. */
function PasswordForm({ navigation }: Pick<ScreenProps<'SignIn'>, 'navigation'>): ReactNode {
  const { session, platform } = useServices();
  const state = useStore(session.state);
  const { server, account, lastAccount } = state;
  const expected = lastAccount?.refused ? lastAccount : account;
  const [username, setUsername] = useState(expected?.username ?? '');
  const [password, setPassword] = useState('');
  const [dialog, ask] = useDialog();
  const [submitted, setSubmitted] = useState(false);
  const [connectProblem, setConnectProblem] = useState<ConnectProblem | null>(null);
  const [busy, during] = useBusy();
  const otherLanguage = useOtherLanguage();
  const scroller = useRef<ScrollViewInstance>(null);
  const usernameInput = useRef<TextInputInstance>(null);
  const passwordInput = useRef<TextInputInstance>(null);

  const required = (label: string, text: string): FieldState => ({
    label,
    error: submitted && !text ? strings().fieldErrors.required(label) : undefined,
  });
  const usernameField = required(words().username, username.trim());
  const passwordField = required(words().password, password);

  async function submit(): Promise<void> {
    if (busy || session.state.getState().signingIn) return;
    setSubmitted(true);
    setConnectProblem(null);
    if (!username.trim()) return usernameInput.current?.focus();
    if (!password) return passwordInput.current?.focus();
    await during(signIn());
  }

  async function signIn(): Promise<void> {
    // Someone else has the phone, so neither Back nor a restart may lead into this account. Its
    // owner is not shut out, though, while the device could not let them back in.
    const isHandedOver = account && isAnotherName(username, account);
    if (isHandedOver && (await session.hashes.has(account))) await session.switchUser();
    const failure = await session.signIn(username, password);
    setConnectProblem(failure);
    if (!failure && session.state.getState().signInPending)
      platform.snackbar.show(words().signedInOffline);
    // For a first or a different user, the navigator starts afresh by itself.
    const sameUser = account && belongsTo(account, session.state.getState().account);
    if (!failure && sameUser && navigation.isFocused()) navigation.goBack();
  }

  const offered = offlineAccount(state, username);
  const continueOffline = (): void =>
    account ? navigation.goBack() : void session.continueOffline();
  const otherActions: Action[] = [
    ...(offered
      ? [{ label: words().continueOffline(offered.displayName), onPress: continueOffline }]
      : []),
    {
      label: words().forgot,
      look: 'plain',
      onPress: () =>
        ask({ title: words().forgotTitle, body: words().forgotBody, cancelLabel: strings().ok }),
    },
    {
      label: words().changeServer,
      look: 'plain',
      onPress: () => navigation.navigate('ServerSetup'),
    },
  ];

  return (
    <Screen footer={<Button label={words().submit} busy={busy} onPress={() => void submit()} />}>
      <Content ref={scroller}>
        <Intro
          glyph={UserRound}
          action={otherLanguage}
          title={words().title}
          body={`${server?.serverName}\n${server?.baseUrl}`}
        />
        <LastUserBanner />
        <Form>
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
          <PasswordField
            ref={passwordInput}
            field={passwordField}
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={() => void submit()}
          />
        </Form>
        <SignInOutcome problem={connectProblem} scroller={scroller} />
        <ActionRow actions={otherActions} />
      </Content>
      {dialog}
    </Screen>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const invitation = useStore(useServices().session.state, (state) => state.invitation);
  if (!invitation) return <PasswordForm navigation={navigation} />;
  return <InvitationForm key={invitation.code} invitation={invitation} navigation={navigation} />;
}
