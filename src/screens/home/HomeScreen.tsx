import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DOC_KINDS, type DocKind } from '../../common/model/docTypes';
import type { Pause } from '../../common/outbox/pauseMonitor';
import { countUnderOtherName } from '../../common/session/earlierWork';
import { strings } from '../../common/strings';
import { space } from '../../common/theme';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { CameraOff, HardDrive, Settings } from '../../components/icons';
import { Content, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import type { ScreenProps } from '../routes';
import { PauseBanner } from '../shared/PauseBanner';
import { useAccount, useCaptures, useCounts, usePause, useServices } from '../shared/services';
import { useOfficeUpdates } from '../shared/polling';
import { useDialog } from '../shared/useDialog';
import { EarlierServerOffer } from './EarlierServerOffer';
import { KindTiles } from './KindTiles';
import { LossNotice } from './LossNotice';
import { Overview } from './Overview';
import { RequestsNotice } from './requests/RequestsNotice';
import { useFreshProfile } from './useFreshProfile';

const ORDINARY_PAUSES: readonly Pause[] = ['offline', 'unreachable', 'wifiOnly'];

/** Banners for what the user must act on. Being offline is normal, and shows in the Outbox row. */
function Notices(): ReactNode {
  const services = useServices();
  const low = useStore(services.space.state, (state) => state.low);
  const unreadable = useStore(services.captures.state, (state) => state.unreadable);
  const session = useStore(services.session.state);
  const underOtherName = useCaptures((all) => countUnderOtherName(all, session));
  const { queued } = useCounts();
  const pause = usePause();
  const needsUser = pause && !ORDINARY_PAUSES.includes(pause);
  return (
    <>
      {pause && (needsUser || (pause === 'wifiOnly' && queued > 0)) && (
        <PauseBanner pause={pause} />
      )}
      {unreadable > 0 && <Banner tone="failed" {...strings().notices.unreadable(unreadable)} />}
      {underOtherName > 0 && (
        <Banner
          tone="neutral"
          title={strings().otherDisplayName.title(underOtherName)}
          body={strings().otherDisplayName.body}
        />
      )}
      {low && <Banner tone="waiting" glyph={HardDrive} {...strings().notices.lowSpace} />}
    </>
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const services = useServices();
  const words = strings().home;
  const serverName = useStore(services.session.state, (state) => state.server?.serverName);
  const account = useAccount();
  const [dialog, ask] = useDialog();
  const { largeText } = useBreakpoints();
  useFreshProfile();
  useOfficeUpdates();
  // Not at launch: only once the screens are up is it known which draft a reload has opened.
  useEffect(() => void services.outbox.dropUnchangedCorrections(), [services]);
  const kinds = DOC_KINDS.filter((kind) => account?.enabledKinds.includes(kind));

  async function begin(kind: DocKind): Promise<void> {
    const open = (): void =>
      navigation.navigate('Capture', { id: services.platform.newId(), kind, isNew: true });
    if (!(await services.space.check())) return open();
    ask({
      ...strings().notices.lowSpace,
      actions: [{ label: words.captureAnyway, onPress: open }],
    });
  }

  // The tiles stay under the thumb, in one place, unless large text would make them fill the screen.
  const tiles = kinds.length > 0 && <KindTiles kinds={kinds} onPick={(kind) => void begin(kind)} />;
  return (
    <Screen footer={!largeText && tiles}>
      <Content>
        <View style={styles.head}>
          <View style={styles.names}>
            <Text heading={1} variant={largeText ? 'title' : 'largeTitle'}>
              {strings().appName}
            </Text>
            <Text variant="secondary" color="secondary">
              {[account?.displayName, serverName]
                .filter((name) => name !== strings().appName)
                .join(' · ')}
            </Text>
          </View>
          <IconButton
            glyph={Settings}
            label={strings().settings.title}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <Notices />
        <LossNotice />
        <RequestsNotice />
        <EarlierServerOffer ask={ask} />
        {largeText && tiles}
        <Overview />
        {!tiles && (
          <EmptyState glyph={CameraOff} title={words.noKindsTitle} body={words.noKindsBody} />
        )}
      </Content>
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: space.m },
  names: { flex: 1, paddingTop: space.xs },
});
