import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../common/format/time';
import { docTypeOf } from '../../common/model/docTypes';
import { arrivalOf, arrivedToday } from '../../common/queries/captures';
import { strings } from '../../common/strings';
import { space } from '../../common/theme';
import { CaptureSummary, CaptureThumbnail } from '../../components/CaptureSummary';
import { Group } from '../../components/Group';
import { CircleCheck } from '../../components/icons';
import { StatusLine } from '../../components/StatusLine';
import { useAccount, useLastSent, useServices } from '../shared/services';
import { useLocalTime } from '../shared/useLocalTime';

/** Shows that today's last document arrived, so that the user can put the phone away. */
export function LastSent(): ReactNode {
  const { platform } = useServices();
  const { today } = useLocalTime();
  const account = useAccount();
  const last = useLastSent();
  if (!last || last.lateEdits || !arrivedToday(last, today)) return null;
  return (
    <Group>
      <View accessible style={styles.row}>
        <CaptureThumbnail capture={last} open={platform.files.open} />
        <CaptureSummary capture={last} fields={docTypeOf(account, last.kind)?.fields}>
          <StatusLine
            tone="sent"
            glyph={CircleCheck}
            label={strings().home.arrived(formatTime(arrivalOf(last)))}
          />
        </CaptureSummary>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, padding: space.m },
});
