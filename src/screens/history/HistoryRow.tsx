import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Capture } from '../../common/model/capture';
import { describeOfficeChange, remarksOn } from '../../common/format/status';
import { summarize } from '../../common/format/summary';
import { formatTime } from '../../common/format/time';
import { getArrivalTime } from '../../common/queries/captures';
import { strings } from '../../common/strings';
import { size, space } from '../../common/theme';
import { IconButton } from '../../components/IconButton';
import { CircleCheck, Pencil, TriangleAlert } from '../../components/icons';
import { StatusLine } from '../../components/StatusLine';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import { CaptureSummary, CaptureThumbnail } from '../shared/CaptureSummary';
import { useServices } from '../shared/services';
import type { LocalTime } from '../shared/useLocalTime';

interface Props {
  capture: Capture;
  /** The office has a correction of it, which is the one to correct further. */
  replaced: boolean;
  /** Only so that the row is drawn again in a new time zone. */
  time: LocalTime;
  onView(id: string): void;
  onCorrect(serverDocId: string): void;
}

export const HistoryRow = memo(function HistoryRow(props: Props): ReactNode {
  const { capture, replaced, onView, onCorrect } = props;
  const { snackbar } = useServices().platform;
  const { largeText } = useBreakpoints();
  const { id, pages, serverDocId, lateEdits, lost, present } = capture;
  // The summary says that it is a correction, and a second id would only crowd the row.
  const remarks = remarksOn({ ...capture, corrects: undefined });
  const { history, correction, status } = strings();
  const correctable = serverDocId !== undefined && !replaced && !present?.voided;
  const officeChange = replaced ? undefined : describeOfficeChange(capture);
  return (
    <View role="group" aria-label={summarize(capture).title}>
      <Tappable
        testID="history-item"
        onPress={() => (pages.length > 0 ? onView(id) : snackbar.show(history.pagesGone))}
        style={styles.document}
      >
        <CaptureThumbnail capture={capture} />
        <CaptureSummary capture={capture}>
          <View style={correctable && styles.besidePencil}>
            <StatusLine
              glyph={lost ? TriangleAlert : CircleCheck}
              tone={lost ? 'waiting' : 'sent'}
              label={history.sentAt(formatTime(getArrivalTime(capture)))}
            />
            <Text variant="caption" color="secondary" style={styles.id}>
              {serverDocId}
            </Text>
            {[...remarks, ...(replaced ? [correction.replaced] : [])].map((remark) => (
              <Text
                key={remark}
                variant="caption"
                color={lost ? 'text' : 'secondary'}
                style={styles.id}
              >
                {remark}
              </Text>
            ))}
            {officeChange && (
              <Text variant="label" color={present?.voided ? 'waiting' : 'text'}>
                {officeChange}
              </Text>
            )}
            {lateEdits && (
              <Text variant="label" color="waiting">
                {status.differs}
              </Text>
            )}
          </View>
        </CaptureSummary>
      </Tappable>
      {correctable && (
        <View style={styles.pencil}>
          <IconButton
            glyph={Pencil}
            label={correction.send}
            caption={largeText ? undefined : correction.caption}
            onPress={() => onCorrect(serverDocId)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  document: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m, padding: space.m },
  // The pencil lies over the last lines, so that the name has the row's whole width.
  pencil: { position: 'absolute', right: space.s, bottom: space.xs },
  besidePencil: { minHeight: size.target, justifyContent: 'center', paddingRight: size.row },
  id: { fontWeight: '400', fontVariant: ['tabular-nums'] },
});
