import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { LANGUAGE_CHOICES } from '../../common/model/language';
import { languageInUse, strings } from '../../common/strings';
import { Group } from '../../components/Group';
import { FileText, LogOut, Server, UserRound } from '../../components/icons';
import { ChoiceRow, Row } from '../../components/Row';
import { Content, Screen } from '../../components/Screen';
import { ChangePassword } from './ChangePassword';
import { useLeaving } from './useLeaving';
import type { ScreenProps } from '../routes';
import { useServices } from '../shared/services';
import { useStorageAlert } from '../shared/useStorageAlert';
import { useDialog } from '../shared/useDialog';

const QUALITIES = ['standard', 'high'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { session, settings, platform, shareDiagnostics } = useServices();
  const words = strings().settings;
  const { server, account } = useStore(session.state);
  const { wifiOnly, imageQuality, language } = useStore(settings.state);
  useStore(languageInUse);
  const alertIfFails = useStorageAlert();
  const [dialog, ask] = useDialog();
  const { signingOut, switchUser, signOut } = useLeaving(ask);
  const [changingPassword, setChangingPassword] = useState(false);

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
          <Row
            title={strings().changePassword.title}
            color="accent"
            opensScreen
            onPress={() => setChangingPassword(true)}
          />
          <Row
            title={words.switchUser}
            detail={words.switchUserDetail}
            color="accent"
            onPress={() => void switchUser()}
          />
          {server && <Row glyph={Server} title={server.serverName} detail={server.baseUrl} />}
          <Row
            title={strings().signIn.changeServer}
            color="accent"
            opensScreen
            onPress={() => navigation.navigate('ServerSetup')}
          />
        </Group>
        <Group title={words.language} role="radiogroup">
          {LANGUAGE_CHOICES.map((choice) => (
            <ChoiceRow
              key={choice}
              role="radio"
              title={words.languages[choice]}
              checked={choice === language}
              onPress={() => void alertIfFails(settings.update({ language: choice }))}
            />
          ))}
        </Group>
        <Group
          title={words.uploads}
          footnote={platform.network.tellsLinksApart ? words.wifiOnlyDetail : words.wifiUnknown}
        >
          <ChoiceRow
            role="switch"
            title={words.wifiOnly}
            checked={wifiOnly}
            onPress={() => void alertIfFails(settings.update({ wifiOnly: !wifiOnly }))}
          />
        </Group>
        <Group title={words.imageQuality} role="radiogroup">
          {QUALITIES.map((quality) => (
            <ChoiceRow
              key={quality}
              role="radio"
              {...words.qualities[quality]}
              checked={quality === imageQuality}
              onPress={() => void alertIfFails(settings.update({ imageQuality: quality }))}
            />
          ))}
        </Group>
        <Group footnote={words.diagnosticsDetail}>
          <Row
            glyph={FileText}
            color="accent"
            title={strings().shareDiagnostics}
            onPress={() => void shareDiagnostics()}
          />
        </Group>
        <Group>
          <Row
            glyph={LogOut}
            color="failed"
            title={signingOut ? words.signingOut : words.signOut}
            onPress={signingOut ? undefined : () => void signOut()}
          />
        </Group>
      </Content>
      {dialog}
      {changingPassword && <ChangePassword onClose={() => setChangingPassword(false)} />}
    </Screen>
  );
}
