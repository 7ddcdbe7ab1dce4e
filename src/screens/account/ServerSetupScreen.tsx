import { useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';
import { connectProblemText } from '../../common/format/connectProblem';
import type { ConnectProblem } from '../../common/session/connectProblem';
import { strings } from '../../common/strings';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Server } from '../../components/icons';
import { Input } from '../../components/Input';
import { Intro } from '../../components/Intro';
import { Content, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBusy } from '../../components/useBusy';
import type { ScreenProps } from '../routes';
import { useServices } from '../shared/services';
import { InstallBanner } from '../shared/StorageBanners';
import { useOtherLanguage } from './useOtherLanguage';

export function ServerSetupScreen({ navigation }: ScreenProps<'ServerSetup'>): ReactNode {
  const { session, platform } = useServices();
  const words = strings().serverSetup;
  const [saved] = useState(() => session.state.getState().server);
  const [address, setAddress] = useState(saved?.baseUrl ?? platform.device.homeServer ?? '');
  const [connectProblem, setConnectProblem] = useState<ConnectProblem | null>(null);
  const problemText = connectProblem && connectProblemText(connectProblem);
  const otherLanguage = useOtherLanguage();
  const [busy, during] = useBusy();
  const field = { label: words.address, error: problemText?.title };
  const scroller = useRef<ScrollViewInstance>(null);

  // Under large text or an open keyboard, the error would appear out of view.
  function showError({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (connectProblem) scroller.current?.scrollTo({ y: layout.y });
  }

  async function connect(): Promise<void> {
    if (busy) return;
    setConnectProblem(null);
    const failure = await during(session.connect(address));
    setConnectProblem(failure);
    // After the first setup, the navigator moves on by itself.
    if (failure || !saved || !navigation.isFocused()) return;
    if (session.state.getState().access === 'signInNeeded') navigation.popTo('SignIn');
    else navigation.goBack();
  }

  return (
    <Screen
      {...(saved && { title: words.title, onBack: navigation.goBack })}
      footer={<Button label={words.connect} busy={busy} onPress={() => void connect()} />}
    >
      <Content ref={scroller}>
        {saved ? (
          <Text color="secondary">{words.changeIntro}</Text>
        ) : (
          <Intro glyph={Server} title={words.title} body={words.intro} action={otherLanguage} />
        )}
        {!saved && <InstallBanner next={strings().homeScreen.beforeSetup} />}
        <View onLayout={showError}>
          <Field {...field} note={problemText?.advice}>
            <Input
              field={field}
              value={address}
              placeholder={words.example}
              inputMode="url"
              autoCapitalize="none"
              enterKeyHint="go"
              onChangeText={setAddress}
              onSubmitEditing={() => void connect()}
            />
          </Field>
        </View>
      </Content>
    </Screen>
  );
}
