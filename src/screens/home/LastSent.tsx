import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../common/format/time';
import type { Capture } from '../../common/model/capture';
import { asAtOffice, getArrivalTime, arrivedToday } from '../../common/queries/captures';
import { strings } from '../../common/strings';
import { space } from '../../common/theme';
import { Group } from '../../components/Group';
import { CircleCheck } from '../../components/icons';
import { StatusLine } from '../../components/StatusLine';
import { CaptureSummary, CaptureThumbnail } from '../shared/CaptureSummary';

/** Shows that today's last document arrived, so that the user can put the phone away. */
export function LastSent({ last, today }: { last: Capture; today: string }): ReactNode {
  if (last.lateEdits || !arrivedToday(last, today)) return null;
  return (
    <Group>
      <View accessible style={styles.row}>
        <CaptureThumbnail capture={last} />
        <CaptureSummary capture={asAtOffice(last)}>
          <StatusLine
            tone="sent"
            glyph={CircleCheck}
            label={strings().home.arrived(formatTime(getArrivalTime(last)))}
          />
        </CaptureSummary>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, padding: space.m },
});
