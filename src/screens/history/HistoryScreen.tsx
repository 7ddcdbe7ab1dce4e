import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toDay } from '../../common/utils/days';
import type { Capture } from '../../common/model/capture';
import { makeSearchTexts, matchesSearch } from '../../common/format/historySearch';
import { formatDay } from '../../common/format/time';
import {
  asAtOffice,
  findReplacedIds,
  getArrivalTime,
  history,
} from '../../common/queries/captures';
import { strings } from '../../common/strings';
import { space } from '../../common/theme';
import { CaptureList, type Section } from '../../components/CaptureList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { CircleCheck, Search, X } from '../../components/icons';
import { Input } from '../../components/Input';
import { Loading } from '../../components/Loading';
import { Column, Content, Screen } from '../../components/Screen';
import { HistoryRow } from './HistoryRow';
import type { ScreenProps } from '../routes';
import { useOfficeUpdates } from '../shared/polling';
import { useCapturesLoaded, useOwnCaptures, useServices } from '../shared/services';
import { useLocalTime } from '../shared/useLocalTime';
import { usePageViewer } from '../shared/usePageViewer';
import { useStartDraft } from '../shared/useStartDraft';

function byDay(sent: Capture[], today: string): Section[] {
  const days = new Map<string, Capture[]>();
  for (const capture of sent) {
    const day = toDay(new Date(getArrivalTime(capture)));
    const items = days.get(day) ?? [];
    items.push(capture);
    days.set(day, items);
  }
  return Array.from(days, ([day, items]) => ({ title: formatDay(day, today), items }));
}

/** The texts to search are made at the first key, and not again for the next. */
function useMatches(sent: Capture[], query: string): Capture[] {
  const searching = query !== '';
  const texts = useMemo(() => (searching ? makeSearchTexts(sent) : undefined), [searching, sent]);
  return useMemo(() => {
    const matches = matchesSearch(query);
    return texts ? sent.filter((_, at) => matches(texts[at] ?? '')) : sent;
  }, [query, sent, texts]);
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const {
    outbox,
    platform: { clock },
  } = useServices();
  const words = strings().history;
  const loaded = useCapturesLoaded();
  const own = useOwnCaptures();
  const time = useLocalTime();
  const [viewer, view] = usePageViewer();
  const startCorrection = useStartDraft(outbox.startCorrection, 'Details');
  useOfficeUpdates();
  const [typed, setTyped] = useState('');
  const asSent = useMemo(() => history(own, clock.now()), [own, clock]);
  const replacedIds = useMemo(() => findReplacedIds(asSent), [asSent]);
  const sent = useMemo(
    () => asSent.map((one) => (replacedIds.has(one.serverDocId ?? '') ? one : asAtOffice(one))),
    [asSent, replacedIds],
  );
  const query = useDeferredValue(typed.trim());
  const found = useMatches(sent, query);
  const sections = useMemo(() => byDay(found, time.today), [found, time]);

  const renderRow = useCallback(
    (capture: Capture) => (
      <HistoryRow
        capture={capture}
        replaced={replacedIds.has(capture.serverDocId ?? '')}
        time={time}
        onView={view}
        onCorrect={startCorrection}
      />
    ),
    [startCorrection, replacedIds, time, view],
  );

  const search = strings().historySearch;
  return (
    <Screen title={words.title} onBack={navigation.goBack}>
      {sent.length > 0 && (
        <Column>
          <View style={styles.search}>
            <Input
              field={{ label: search.label }}
              placeholder={search.placeholder}
              value={typed}
              autoCapitalize="none"
              enterKeyHint="search"
              onChangeText={setTyped}
              accessory={
                typed !== '' && (
                  <IconButton glyph={X} label={search.clear} onPress={() => setTyped('')} />
                )
              }
            />
          </View>
        </Column>
      )}
      {!loaded ? (
        <Loading />
      ) : sections.length > 0 ? (
        <CaptureList sections={sections} query={query} renderRow={renderRow} />
      ) : (
        <Content>
          {sent.length > 0 ? (
            <EmptyState glyph={Search} title={search.noMatchTitle} body={search.noMatchBody} />
          ) : (
            <EmptyState glyph={CircleCheck} title={words.emptyTitle} body={words.emptyBody} />
          )}
        </Content>
      )}
      {viewer}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: space.xs } });
