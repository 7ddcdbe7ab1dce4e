import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { dayOf } from '../../common/capture/days';
import { formatTime } from '../../common/format/time';
import { newest } from '../../common/lists/recent';
import { oncePerWrite, ownCaptures } from '../../common/outbox/views';
import { strings } from '../../common/strings';
import { space } from '../../common/theme';
import { CaptureSummary, Cover } from '../../components/CaptureSummary';
import { Group } from '../../components/Group';
import { CircleCheck } from '../../components/icons';
import { StatusLine } from '../../components/StatusLine';
import { useAccount, useServices, useToday } from '../shared/services';

const lastSent = oncePerWrite((all, owner) => newest(ownCaptures(all, owner), 'sentAt'));

/** Proof that today's last document arrived, with no tap: the cue to pocket the phone. */
export function LastSent(): ReactNode {
  const { captures, platform } = useServices();
  const account = useAccount();
  const today = useToday();
  const last = useStore(captures.state, ({ all }) => lastSent(all, account));
  if (!last?.sentAt || last.contentDiffers || dayOf(new Date(last.sentAt)) !== today) return null;
  return (
    <Group>
      <View accessible style={styles.row}>
        <Cover capture={last} open={platform.files.open} />
        <CaptureSummary capture={last}>
          <StatusLine
            tone="sent"
            glyph={CircleCheck}
            label={strings.home.arrived(formatTime(last.sentAt))}
          />
        </CaptureSummary>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, padding: space.m },
});
