import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Capture, CaptureState } from '../../common/model/capture';
import { describeStatus } from '../../common/format/status';
import { summarize } from '../../common/format/summary';
import { formatMoment } from '../../common/format/time';
import type { Pause } from '../../common/outbox/pauseMonitor';
import { asInOutbox, awaitsReview, pagesUploaded } from '../../common/queries/captures';
import { strings, type Strings } from '../../common/strings';
import { space } from '../../common/theme';
import { ActionRow, Button, type Action } from '../../components/Button';
import type { Glyph } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import {
  CircleAlert,
  CircleCheck,
  Clock,
  CloudUpload,
  FilePenLine,
  Pencil,
  RefreshCw,
  Trash,
  TriangleAlert,
} from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { StatusLine } from '../../components/StatusLine';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import type { Navigation } from '../routes';
import { CaptureSummary, CaptureThumbnail } from '../shared/CaptureSummary';
import { useServices } from '../shared/services';
import type { LocalTime } from '../shared/useLocalTime';
import { useStorageAlert } from '../shared/useStorageAlert';
import type { AskedAboutRow } from './RowQuestion';

const words = (): Strings['outbox'] => strings().outbox;
const GLYPHS: Record<CaptureState, Glyph> = {
  draft: FilePenLine,
  queued: Clock,
  sending: CloudUpload,
  sent: CircleCheck,
  failed: CircleAlert,
  deleted: Trash,
};

interface Props {
  capture: Capture;
  pause: Pause | null;
  time: LocalTime;
  ask(asked: AskedAboutRow): void;
  onView(id: string): void;
}

function useActions({ capture, ask }: Props): { actions: Action[]; busy: boolean } {
  const navigation = useNavigation<Navigation>();
  const { outbox, platform } = useServices();
  const alertIfFails = useStorageAlert();
  const { id, kind, state, mayHaveArrived, lateEdits } = capture;
  // An id and not a flag, because the list hands this row to another capture as it scrolls.
  const [busyWith, setBusyWith] = useState<string>();

  async function reopen(): Promise<void> {
    setBusyWith(id);
    const result = await alertIfFails(outbox.edit(id)).finally(() => setBusyWith(undefined));
    if (result === 'done') openDraft(id);
    else if (result) platform.snackbar.show(words().results[result]);
  }

  function openDraft(draftId: string | undefined): void {
    if (draftId && navigation.isFocused()) navigation.navigate('Details', { id: draftId, kind });
  }

  const retry: Action = {
    label: words().retry,
    glyph: RefreshCw,
    onPress: () => void alertIfFails(outbox.retry(id)),
  };
  const edit: Action = { label: words().edit, glyph: Pencil, onPress: () => void reopen() };
  const remove: Action = {
    label: strings().delete,
    glyph: Trash,
    look: 'destructive',
    onPress: () => ask({ id, about: 'delete' }),
  };
  const review: Action[] = [
    {
      label: words().sendCorrection,
      onPress: () => void alertIfFails(outbox.draftCorrection(id)).then(openDraft),
    },
    { label: words().dismiss, onPress: () => ask({ id, about: 'dismiss' }) },
  ];
  const byState: Record<CaptureState, Action[]> = {
    draft: [edit, remove],
    queued: [remove],
    sending: [remove],
    failed: [retry, edit, remove],
    sent: lateEdits ? review : [],
    deleted: [],
  };
  return { actions: byState[state], busy: busyWith === id && mayHaveArrived !== undefined };
}

export const OutboxRow = memo(function OutboxRow(props: Props): ReactNode {
  const { capture, pause, time, onView } = props;
  const { actions, busy } = useActions(props);
  const { tone, label, detail } = describeStatus(capture, pause, time.today);
  const { largeText } = useBreakpoints();
  // A queued or sending item needs no action, so Delete sits beside its state, not on its own line.
  const onlyAction = actions.length === 1 ? actions[0] : undefined;
  const name = `${strings().kinds[capture.kind]}, ${summarize(capture).title}`;
  const shown = asInOutbox(capture);
  const glyph = awaitsReview(capture) || capture.lost ? TriangleAlert : GLYPHS[capture.state];

  return (
    <View role="group" aria-label={name} testID="outbox-item" style={styles.row}>
      <View style={styles.top}>
        <Tappable
          aria-label={words().viewPages}
          disabled={shown.pages.length === 0}
          onPress={() => onView(capture.id)}
        >
          <CaptureThumbnail capture={shown} />
        </Tappable>
        <CaptureSummary capture={shown}>
          <View style={styles.last}>
            <View style={styles.state}>
              <Text variant="secondary" color="secondary">
                {words().started(formatMoment(capture.createdAt, time.today))}
              </Text>
              <StatusLine tone={tone} glyph={glyph} label={label} />
              {detail && <Text variant="secondary">{detail}</Text>}
            </View>
            {onlyAction && !busy && (
              <IconButton
                glyph={Trash}
                label={onlyAction.label}
                caption={largeText ? undefined : onlyAction.label}
                color="failed"
                onPress={onlyAction.onPress}
              />
            )}
          </View>
        </CaptureSummary>
      </View>
      {capture.state === 'sending' && (
        <ProgressBar label={label} done={pagesUploaded(capture)} total={capture.pages.length} />
      )}
      {busy ? (
        <Button label={words().working} look="secondary" compact busy onPress={() => undefined} />
      ) : (
        !onlyAction && <ActionRow actions={actions} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.m, padding: space.m },
  last: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  state: { flex: 1, alignSelf: 'flex-start', gap: 2 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.m },
});
