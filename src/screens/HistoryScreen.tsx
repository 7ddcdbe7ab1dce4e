import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dayOf } from '../common/utils/days';
import type { Capture } from '../common/model/capture';
import { remarksOn } from '../common/format/status';
import { formatDay, formatTime } from '../common/format/time';
import { arrivalOf, history } from '../common/queries/captures';
import { strings, type Strings } from '../common/strings';
import { space } from '../common/theme';
import { CaptureList, type Section } from '../components/CaptureList';
import { CaptureSummary, Cover } from '../components/CaptureSummary';
import { EmptyState } from '../components/EmptyState';
import { CircleCheck, TriangleAlert } from '../components/icons';
import { Loading } from '../components/Loading';
import { Content, Screen } from '../components/Screen';
import { StatusLine } from '../components/StatusLine';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import type { ScreenProps } from './routes';
import {
  useCapturesLoaded,
  useLocalTime,
  useOwnCaptures,
  useServices,
  type LocalTime,
} from './shared/services';
import { usePageViewer } from './shared/usePageViewer';

const words = (): Strings['history'] => strings().history;

function byDay(sent: Capture[], today: string): Section[] {
  const days = new Map<string, Capture[]>();
  for (const capture of sent) {
    const day = dayOf(new Date(arrivalOf(capture)));
    const items = days.get(day) ?? [];
    items.push(capture);
    days.set(day, items);
  }
  return Array.from(days, ([day, items]) => ({ title: formatDay(day, today), items }));
}

interface RowProps {
  capture: Capture;
  /** Only so that the row is drawn again in a new time zone. */
  time: LocalTime;
  onView(id: string): void;
}

const HistoryRow = memo(function HistoryRow({ capture, onView }: RowProps): ReactNode {
  const { files, snackbar } = useServices().platform;
  const { id, pages, serverDocId, unsentVersion, lost } = capture;
  return (
    <Tappable
      testID="history-item"
      onPress={() => (pages.length > 0 ? onView(id) : snackbar.show(words().pagesGone))}
      style={styles.row}
    >
      <Cover capture={capture} open={files.open} />
      <CaptureSummary capture={capture}>
        <StatusLine
          glyph={lost ? TriangleAlert : CircleCheck}
          tone={lost ? 'waiting' : 'sent'}
          label={words().sentAt(formatTime(arrivalOf(capture)))}
        />
        <Text variant="secondary" style={styles.id}>
          {serverDocId}
        </Text>
        {remarksOn(capture).map((remark) => (
          <Text key={remark} variant="secondary">
            {remark}
          </Text>
        ))}
        {unsentVersion && (
          <Text variant="label" color="waiting">
            {strings().status.differs}
          </Text>
        )}
      </CaptureSummary>
    </Tappable>
  );
});

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const { clock } = useServices().platform;
  const loaded = useCapturesLoaded();
  const own = useOwnCaptures();
  const time = useLocalTime();
  const [viewer, view] = usePageViewer();
  const sections = useMemo(() => byDay(history(own, clock.now()), time.today), [own, clock, time]);
  const renderRow = useCallback(
    (capture: Capture) => <HistoryRow capture={capture} time={time} onView={view} />,
    [time, view],
  );

  return (
    <Screen title={words().title} onBack={navigation.goBack}>
      {!loaded ? (
        <Loading />
      ) : sections.length > 0 ? (
        <CaptureList sections={sections} renderRow={renderRow} />
      ) : (
        <Content>
          <EmptyState glyph={CircleCheck} title={words().emptyTitle} body={words().emptyBody} />
        </Content>
      )}
      {viewer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, padding: space.m },
  id: { fontVariant: ['tabular-nums'] },
});
