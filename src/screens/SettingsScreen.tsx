import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { countCaptures } from '../common/outbox/views';
import { strings } from '../common/strings';
import { Group } from '../components/Group';
import { LogOut, Server, UserRound } from '../components/icons';
import { ChoiceRow, Row } from '../components/Row';
import { Content, Screen } from '../components/Screen';
import { useBusy } from '../components/useBusy';
import type { ScreenProps } from './routes';
import { useGuard, useServices } from './shared/services';
import { useDialog } from './shared/useDialog';

const words = strings.settings;
const QUALITIES = ['standard', 'high'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { session, settings, captures, pages, platform, signOut } = useServices();
  const { server, account } = useStore(session.state);
  const { wifiOnly, imageQuality } = useStore(settings.state);
  const guard = useGuard();
  const [dialog, ask] = useDialog();
  const [leaving, during] = useBusy();

  async function askToSignOut(): Promise<void> {
    // The count must take in everything that signing out would delete.
    await Promise.all([captures.whenLoaded(), pages.settled()]);
    const { unsent } = countCaptures(captures.state.getState().all, account);
    const leave = (): void => void guard(during(signOut()));
    if (unsent === 0) return leave();
    ask({
      title: words.unsentTitle(unsent),
      body: words.unsentBody,
      actions: [{ label: words.deleteAndSignOut, look: 'destructive', onPress: leave }],
    });
  }

  return (
    <Screen title={words.title} onBack={navigation.goBack}>
      <Content>
        <Group title={words.account}>
          {account && (
            <Row
              glyph={UserRound}
              title={account.displayName}
              detail={account.username === account.displayName ? undefined : account.username}
            />
          )}
          {server && <Row glyph={Server} title={server.serverName} detail={server.baseUrl} />}
          <Row
            title={strings.signIn.changeServer}
            color="accent"
            leadsOn
            onPress={() => navigation.navigate('ServerSetup')}
          />
        </Group>
        <Group
          title={words.uploads}
          footnote={platform.network.tellsLinksApart ? words.wifiOnlyDetail : words.wifiUnknown}
        >
          <ChoiceRow
            role="switch"
            title={words.wifiOnly}
            checked={wifiOnly}
            onPress={() => void guard(settings.update({ wifiOnly: !wifiOnly }))}
          />
        </Group>
        <Group title={words.imageQuality} role="radiogroup">
          {QUALITIES.map((quality) => (
            <ChoiceRow
              key={quality}
              role="radio"
              {...words.qualities[quality]}
              checked={quality === imageQuality}
              onPress={() => void guard(settings.update({ imageQuality: quality }))}
            />
          ))}
        </Group>
        <Group>
          <Row
            glyph={LogOut}
            color="failed"
            title={leaving ? words.signingOut : words.signOut}
            onPress={leaving ? undefined : () => void askToSignOut()}
          />
        </Group>
      </Content>
      {dialog}
    </Screen>
  );
}
