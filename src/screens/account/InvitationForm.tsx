import { useEffect, useRef, useState, type ReactNode } from 'react';
import { type ScrollViewInstance } from 'react-native';
import { useStore } from 'zustand';
import { belongsTo } from '../../common/model/capture';
import { countCaptures } from '../../common/queries/captures';
import type { ConnectProblem } from '../../common/session/connectProblem';
import type { Invitation } from '../../common/api/protocol';
import { findReplaced } from '../../common/session/invitations';
import type { Account } from '../../common/storage/sessionRecords';
import { strings } from '../../common/strings';
import { Button } from '../../components/Button';
import { Group } from '../../components/Group';
import { Lock, Server, UserRound } from '../../components/icons';
import { Intro } from '../../components/Intro';
import { Row } from '../../components/Row';
import { Content, Form, Screen } from '../../components/Screen';
import { openInInstalledApp } from '../linking';
import type { ScreenProps } from '../routes';
import { needsHomeScreen } from '../shared/homeScreen';
import { useServices } from '../shared/services';
import { InstallBanner } from '../shared/StorageBanners';
import { useDialog } from '../shared/useDialog';
import { SignInOutcome } from './SignInOutcome';
import { useNewPassword } from './useNewPassword';
import { useOtherLanguage } from './useOtherLanguage';

interface Props extends Pick<ScreenProps<'SignIn'>, 'navigation'> {
  invitation: Invitation;
}

/** Sign-in for someone who came by a link. Nothing changes, and nothing is sent, until they submit. */
export function InvitationForm({ invitation, navigation }: Props): ReactNode {
  const { session, captures, pages } = useServices();
  const otherLanguage = useOtherLanguage();
  const { invitation: words, homeScreen } = strings();
  const { baseUrl, username } = invitation;
  const { server, signingIn } = useStore(session.state);
  const [problem, setProblem] = useState<ConnectProblem | null>(null);
  const [dialog, ask] = useDialog();
  const scroller = useRef<ScrollViewInstance>(null);
  const newPassword = useNewPassword(scroller, () => void submit());

  // Back leaves the link behind, unless it only closes the question.
  useEffect(
    () =>
      dialog
        ? undefined
        : navigation.addListener('beforeRemove', () => session.showInvitation(null)),
    [dialog, navigation, session],
  );

  /** Resolves with the invited person's name, if they are not `onlyAs`. */
  async function accept(password: string, onlyAs?: Account): Promise<string | undefined> {
    const { account, signingIn: running } = session.state.getState();
    if (running) return undefined;
    setProblem(null);
    const failure = await session.acceptInvitation(invitation, password, onlyAs);
    if (failure?.code === 'otherPerson') return failure.displayName;
    setProblem(failure);
    // For a first or a different user, the navigator starts afresh by itself.
    const sameUser = account && belongsTo(account, session.state.getState().account);
    if (!failure && sameUser && navigation.isFocused()) navigation.goBack();
    return undefined;
  }

  async function submit(): Promise<void> {
    const password = newPassword.validate();
    if (password === undefined) return;
    await Promise.all([captures.whenLoaded(), pages.settled()]);
    const state = session.state.getState();
    const change = findReplaced(invitation, state);
    const last = state.account ?? state.lastAccount;
    const counts = countCaptures(captures.state.getState().all, last);
    const unsent = counts.unsent + (change === 'server' ? counts.othersUnsent : 0);
    if (unsent === 0) return void (await accept(password));
    // Only the server knows whether the same username now belongs to another person.
    const invited = change ? username : await accept(password, last ?? undefined);
    if (invited === undefined) return;
    const question =
      change === 'server'
        ? words.otherServer(unsent, state.server?.baseUrl ?? '', baseUrl)
        : words.otherUser(unsent, last?.displayName ?? '', invited);
    ask({
      ...question,
      actions: [{ label: question.confirm, onPress: () => void accept(password) }],
    });
  }

  const openApp = (): void => openInInstalledApp?.(invitation);

  function close(): void {
    if (session.state.getState().account) navigation.goBack();
    else session.showInvitation(null);
  }

  return (
    <Screen
      footer={
        <Button label={words.submit} busy={signingIn !== null} onPress={() => void submit()} />
      }
    >
      <Content ref={scroller}>
        <Intro glyph={Lock} title={words.title} body={words.intro} action={otherLanguage} />
        <Group>
          <Row glyph={UserRound} title={username} />
          <Row
            glyph={Server}
            {...(server?.baseUrl === baseUrl
              ? { title: server.serverName, detail: baseUrl }
              : { title: baseUrl })}
          />
        </Group>
        {openInInstalledApp && !needsHomeScreen && (
          <Button compact look="secondary" label={words.openApp} onPress={openApp} />
        )}
        <Form>{newPassword.fields}</Form>
        <SignInOutcome problem={problem} scroller={scroller} />
        <InstallBanner next={homeScreen.invited} />
        {/* Here "the installed app" would read as the one on the Home Screen. */}
        {needsHomeScreen && (
          <Button compact look="plain" label={homeScreen.openStoreApp} onPress={openApp} />
        )}
        <Button compact look="plain" label={strings().cancel} onPress={close} />
      </Content>
      {dialog}
    </Screen>
  );
}
