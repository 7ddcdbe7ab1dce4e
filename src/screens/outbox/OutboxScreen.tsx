import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Capture } from '../../common/model/capture';
import { asInOutbox, outboxGroups } from '../../common/queries/captures';
import { strings } from '../../common/strings';
import { space } from '../../common/theme';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CaptureList } from '../../components/CaptureList';
import { EmptyState } from '../../components/EmptyState';
import { CloudUpload, Inbox, UserRound } from '../../components/icons';
import { Loading } from '../../components/Loading';
import { Content, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../routes';
import { PauseBanner } from '../shared/PauseBanner';
import {
  useCapturesLoaded,
  useCounts,
  useOwnCaptures,
  usePause,
  useServices,
} from '../shared/services';
import { UnsentRiskBanner } from '../shared/StorageBanners';
import { useLocalTime } from '../shared/useLocalTime';
import { useStorageAlert } from '../shared/useStorageAlert';
import { usePageViewer } from '../shared/usePageViewer';
import { OutboxRow } from './OutboxRow';
import { RowQuestion, type AskedAboutRow } from './RowQuestion';

export function OutboxScreen({ navigation }: ScreenProps<'Outbox'>): ReactNode {
  const { outbox, platform } = useServices();
  const words = strings().outbox;
  const loaded = useCapturesLoaded();
  const own = useOwnCaptures();
  const { unsent, draft, differing, othersUnsent } = useCounts();
  const pause = usePause();
  const time = useLocalTime();
  const alertIfFails = useStorageAlert();
  const [asked, ask] = useState<AskedAboutRow>();
  const [viewer, view] = usePageViewer(asInOutbox);
  const anySaved = unsent > draft;

  const sections = useMemo(
    () =>
      outboxGroups(own, time.today).map(({ name, items }) => ({
        title: words.group(words.groups[name], items.length),
        items,
      })),
    [own, time, words],
  );
  const renderRow = useCallback(
    (capture: Capture) => (
      <OutboxRow capture={capture} pause={pause} time={time} ask={ask} onView={view} />
    ),
    [pause, time, ask, view],
  );

  async function sendAll(): Promise<void> {
    const needingUser = await alertIfFails(outbox.sendAll());
    if (needingUser === undefined) return;
    if (pause === 'signIn') navigation.navigate('SignIn');
    else if (needingUser > 0) platform.snackbar.show(words.needYou(needingUser));
    else if (pause) platform.snackbar.show(words.sendsLater);
  }

  const notices = (
    <View style={styles.notices}>
      <UnsentRiskBanner />
      {othersUnsent > 0 && (
        <Banner tone="neutral" glyph={UserRound} {...strings().notices.others(othersUnsent)} />
      )}
    </View>
  );

  return (
    <Screen
      title={words.title}
      onBack={navigation.goBack}
      tools={
        sections.length > 0 && (
          <View aria-live="polite" style={styles.left}>
            <Text variant="label" color="secondary">
              {words.left(unsent + differing)}
            </Text>
          </View>
        )
      }
      footer={
        anySaved && (
          <Button label={words.sendAll} glyph={CloudUpload} onPress={() => void sendAll()} />
        )
      }
    >
      {!loaded ? (
        <Loading />
      ) : sections.length > 0 ? (
        <CaptureList
          sections={sections}
          header={
            pause &&
            anySaved && (
              <View style={styles.notices}>
                <PauseBanner pause={pause} />
              </View>
            )
          }
          footer={notices}
          renderRow={renderRow}
        />
      ) : (
        <Content>
          {notices}
          <EmptyState glyph={Inbox} title={words.emptyTitle} body={words.emptyBody} />
        </Content>
      )}
      {asked && <RowQuestion {...asked} today={time.today} onClose={() => ask(undefined)} />}
      {viewer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  left: { flexShrink: 1, paddingHorizontal: space.s },
  notices: { gap: space.s, paddingBottom: space.s },
});
