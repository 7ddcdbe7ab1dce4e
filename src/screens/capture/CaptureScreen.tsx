import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { remindOfRequest } from '../../common/format/requests';
import { KINDS } from '../../common/model/kinds';
import { holdsPdf } from '../../common/model/page';
import { findAskedPage } from '../../common/model/request';
import { strings, type Strings } from '../../common/strings';
import { space } from '../../common/theme';
import type { CameraHandle, CameraStatus } from '../../components/CameraView.types';
import { IconButton } from '../../components/IconButton';
import { Zap, ZapOff } from '../../components/icons';
import { Loading } from '../../components/Loading';
import { THUMBNAIL } from '../../components/PagePicture';
import { Column, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Themed } from '../../components/ThemeRoot';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBreakpoints } from '../../components/useBreakpoints';
import type { ScreenProps } from '../routes';
import { DraftPages, usePageCount } from '../shared/DraftPages';
import { useCaptures, useServices } from '../shared/services';
import { useDialog } from '../shared/useDialog';
import { useDraftPreview } from '../shared/useDraftPreview';
import { useOpenDraft } from '../shared/useOpenDraft';
import { useReadOnChange } from '../shared/useReadOnChange';
import { Controls } from './Controls';
import { ImportPdfButton } from './ImportPdfButton';
import { UnreadableNotice } from './UnreadableNotice';
import { useAddPages } from './useAddPages';
import { Viewfinder } from './Viewfinder';

const words = (): Strings['capture'] => strings().capture;

function PageCount({ count }: { count: number }): ReactNode {
  const { largeText } = useBreakpoints();
  useAnnouncement(strings().pages.count(count));
  return (
    <View aria-live="polite" style={styles.count}>
      <Text variant="label">{strings().pages.count(count)}</Text>
      {!largeText && (
        <Text variant="secondary" color="secondary" numberOfLines={1} style={styles.hint}>
          {count > 1 ? words().dragHint : words().tapHint}
        </Text>
      )}
    </View>
  );
}

/** A component of its own, so that a new page's thumbnail does not wait for the screen to redraw. */
function TextFinder({ id }: { id: string }): ReactNode {
  useReadOnChange(id, useServices().recognition.findText);
  return null;
}

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
  const { retake, ...draft } = route.params;
  const { pages, platform, recognition } = useServices();
  const { ready } = useOpenDraft(draft);
  const focused = useIsFocused();
  const { sideways } = useBreakpoints();
  const count = usePageCount(draft.id);
  const retakeNumber = useCaptures(
    (all) => (all.get(draft.id)?.pages.findIndex(({ id }) => id === retake) ?? -1) + 1,
  );
  const hasPdf = useCaptures((all) => holdsPdf(all.get(draft.id)?.pages));
  const request = useCaptures((all) => all.get(draft.id)?.request);
  const askedPage = findAskedPage(request);
  const camera = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>({ state: 'starting' });
  const [flash, setFlash] = useState(false);
  const [dialog, ask] = useDialog();

  const aimsAtPaper = KINDS[draft.kind].paper && status.state === 'ready';
  useEffect(() => {
    if (aimsAtPaper) void recognition.warmUp();
  }, [aimsAtPaper, recognition]);

  const noCamera = status.state === 'denied' || status.state === 'unavailable';
  const retakeId = retakeNumber > 0 ? retake : undefined;
  const setRetake = (pageId?: string): void => navigation.setParams({ retake: pageId });
  const [preview, showPage] = useDraftPreview(draft, setRetake);
  const addPages = useAddPages({ draft, camera, retakeId, ask });

  async function done(): Promise<void> {
    if (pages.count(draft.id) === 0) return platform.snackbar.show(strings().pageProblems.noPages);
    // Leaving stops the camera, which would abort a shot that is still focusing or flashing.
    await addPages.shotsTaken();
    if (navigation.isFocused()) navigation.navigate('Details', draft, { pop: true });
  }

  const titlePage = askedPage ?? retakeNumber;
  const flashLabel = flash ? words().flashOn : words().flashOff;
  return (
    <Themed scheme="dark" statusBar={focused}>
      <TextFinder id={draft.id} />
      <Screen
        title={titlePage ? words().retakeTitle(titlePage) : strings().kinds[draft.kind]}
        onBack={navigation.goBack}
        tools={
          status.state === 'ready' &&
          status.hasFlash && (
            <IconButton
              glyph={flash ? Zap : ZapOff}
              label={flashLabel}
              caption={flashLabel}
              onPress={() => setFlash(!flash)}
            />
          )
        }
      >
        {ready ? (
          <View style={[styles.fill, sideways && styles.sideways]}>
            <View style={styles.fill}>
              <View style={styles.fill}>
                <Viewfinder
                  ref={camera}
                  active={focused}
                  flash={flash}
                  status={status}
                  onStatus={setStatus}
                  onError={(error) => platform.log.error('The camera failed', error)}
                  onOpenSettings={() => void addPages.openSettings()}
                />
                {!retakeId && !preview && <UnreadableNotice draft={draft} onRetake={setRetake} />}
              </View>
              <Column>
                <View style={!noCamera && [styles.tray, !sideways && styles.trayWithCount]}>
                  {count === 0 ? (
                    status.state === 'ready' && (
                      <Text
                        variant="secondary"
                        color="secondary"
                        centered
                        numberOfLines={request && 3}
                      >
                        {request ? remindOfRequest(request) : words().firstHint}
                      </Text>
                    )
                  ) : (
                    <>
                      {!sideways && !hasPdf && <PageCount count={count} />}
                      <DraftPages draft={draft} onShow={showPage} />
                    </>
                  )}
                  {!askedPage && (
                    <ImportPdfButton draft={draft} hasPdf={hasPdf} tell={addPages.showMessage} />
                  )}
                </View>
              </Column>
            </View>
            <Controls
              canShoot={status.state === 'ready'}
              retaking={Boolean(retakeId)}
              finish={
                retakeId
                  ? { label: strings().cancel, ready: false, onPress: () => setRetake() }
                  : { label: words().done, ready: count > 0, onPress: () => void done() }
              }
              onShoot={() => void addPages.shoot()}
              onImport={() => void addPages.importPictures()}
            />
          </View>
        ) : (
          <Loading />
        )}
        {/* iOS shows one modal at a time, so the news of an import waits for the preview to close. */}
        {preview ?? dialog}
      </Screen>
    </Themed>
  );
}

// The tray keeps its height while it is empty, so that the first page does not move the picture.
const STRIP_HEIGHT = THUMBNAIL.height + space.s;
const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row' },
  tray: { justifyContent: 'center', gap: space.xs, minHeight: STRIP_HEIGHT },
  trayWithCount: { minHeight: STRIP_HEIGHT + space.xxl },
  count: { flexDirection: 'row', gap: space.s, paddingTop: space.s },
  hint: { flex: 1 },
});
