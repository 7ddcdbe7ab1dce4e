import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { waitingLabel } from '../../common/format/status';
import { summarize } from '../../common/format/summary';
import { formatMoment } from '../../common/format/time';
import { newest } from '../../common/queries/recent';
import type { Pause } from '../../common/outbox/pauseMonitor';
import {
  getArrivalTime,
  lastSent,
  oncePerWrite,
  ownCaptures,
  type Counts,
} from '../../common/queries/captures';
import { strings, type Strings } from '../../common/strings';
import { space } from '../../common/theme';
import { Badge } from '../../components/Badge';
import { Group } from '../../components/Group';
import {
  CircleAlert,
  CircleCheck,
  Clock,
  FilePenLine,
  Inbox,
  TriangleAlert,
} from '../../components/icons';
import { Row } from '../../components/Row';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Navigation } from '../routes';
import {
  useAccount,
  useCaptures,
  useCapturesLoaded,
  useCounts,
  usePause,
} from '../shared/services';
import { InstallBanner, UnsentRiskBanner } from '../shared/StorageBanners';
import { useLocalTime } from '../shared/useLocalTime';
import { LastSent } from './LastSent';
import { useWorkForEarlierServer } from './useWorkForEarlierServer';

const words = (): Strings['home'] => strings().home;

function outboxStatus(
  counts: Counts,
  pause: Pause | null,
  forEarlierServer: number,
): string | undefined {
  const { queued, sending, unsent, differing } = counts;
  if (queued + sending > 0) return pause ? waitingLabel(pause) : words().keepOpen;
  return unsent + differing + forEarlierServer === 0 ? words().allSent : undefined;
}

/** The draft that was changed last, or the first that is left of its stack. */
const newestDraft = oncePerWrite((all, owner) => {
  const drafts = ownCaptures(all, owner).filter(({ state }) => state === 'draft');
  const draft = newest(drafts, 'updatedAt');
  return draft?.stack?.map(all.get).find((it) => it?.state === 'draft') ?? draft;
});

/** A component of its own, so that a shot or keystroke in a draft redraws only this row of Home. */
function ContinueDraft(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const draft = useCaptures(newestDraft);
  if (!draft) return null;
  return (
    <Row
      glyph={FilePenLine}
      title={words().continueDraft}
      detail={summarize(draft).facts}
      opensScreen
      onPress={() => navigation.navigate('Details', { id: draft.id, kind: draft.kind })}
    />
  );
}

/** Where the user's documents stand, at a glance. */
export function Overview(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const account = useAccount();
  const last = useCaptures(lastSent);
  const loaded = useCapturesLoaded();
  const counts = useCounts();
  const earlier = useWorkForEarlierServer();
  const pause = usePause();
  const { today } = useLocalTime();
  const { unsent, failed, differing } = counts;
  const status = loaded ? outboxStatus(counts, pause, earlier.unsent) : strings().loading;
  const lastSync = last
    ? words().lastSync(formatMoment(getArrivalTime(last), today))
    : strings().history.noRecentSync;
  useAnnouncement(failed > 0 ? words().failed(failed) : status);

  return (
    <View aria-live="polite" style={styles.overview}>
      {loaded && unsent === 0 && account && (
        <InstallBanner next={strings().homeScreen.signedIn(account.username)} />
      )}
      <Group>
        <Row
          glyph={Inbox}
          title={strings().outbox.title}
          detail={status}
          opensScreen
          onPress={() => navigation.navigate('Outbox')}
        >
          {unsent + differing > 0 && (
            <View style={styles.badges}>
              {unsent > 0 && (
                <Badge tone="waiting" glyph={Clock} label={words().unsent(unsent)}>
                  {failed > 0 && (
                    <Badge tone="failed" glyph={CircleAlert} label={words().failed(failed)} />
                  )}
                </Badge>
              )}
              {differing > 0 && (
                <Badge tone="waiting" glyph={TriangleAlert} label={words().differing(differing)} />
              )}
            </View>
          )}
        </Row>
        <Row
          glyph={CircleCheck}
          title={strings().history.title}
          detail={loaded ? lastSync : strings().loading}
          opensScreen
          onPress={() => navigation.navigate('History')}
        />
        {counts.draft > 0 && <ContinueDraft />}
      </Group>
      <UnsentRiskBanner />
      {loaded && unsent === 0 && last && <LastSent last={last} today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.l },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, paddingTop: space.xs },
});
