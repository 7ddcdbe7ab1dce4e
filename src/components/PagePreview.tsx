import { useRef, useState, type ReactNode } from 'react';
import type { Page } from '../common/model/capture';
import { strings, type Strings } from '../common/strings';
import { ActionRow } from './Button';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { ChevronLeft, ChevronRight, ImageOff, ZoomIn, ZoomOut } from './icons';
import { Loading } from './Loading';
import { Overlay } from './Overlay';
import { PageCropper } from './PageCropper';
import { usePictureUri, type OpenPicture } from './PagePicture';
import { PageTools, type PageEdits } from './PageTools';
import { Screen } from './Screen';
import { Themed } from './ThemeRoot';
import { useBreakpoints } from './useBreakpoints';
import { ZoomView, type ZoomHandle } from './ZoomView';

interface Props {
  pages: readonly Page[];
  firstShown: number;
  open: OpenPicture;
  /** Without these, the preview is read-only. */
  edits?: PageEdits;
  onClose(): void;
}

const words = (): Strings['pages'] => strings().pages;

/** One page at a time, full screen. It tracks the page by index, since a rotated page gets a new id. */
export function PagePreview({ pages, firstShown, open, edits, onClose }: Props): ReactNode {
  const [wanted, setWanted] = useState(firstShown);
  const [zoomedId, setZoomedId] = useState<string>();
  const [cropping, setCropping] = useState(false);
  const zoom = useRef<ZoomHandle>(null);
  const { sideways, largeText } = useBreakpoints();
  const pagingAbove = sideways || largeText;
  const index = Math.max(0, Math.min(wanted, pages.length - 1));
  const page = pages[index];
  const uri = usePictureUri(page?.localUri ?? '', open);
  if (!page) return null;

  if (cropping && edits) {
    const back = (): void => setCropping(false);
    return (
      <Overlay label={words().preview} onClose={back}>
        <Themed scheme="dark">
          <PageCropper
            // The scanner may finish the page while it is open.
            key={page.localUri}
            page={page}
            open={open}
            onCrop={(corners) => edits.crop(page.id, corners)}
            onClose={back}
          />
        </Themed>
      </Overlay>
    );
  }

  const title = words().pageOf(index + 1, pages.length);
  const zoomed = zoomedId === page.id;
  function turn(step: number): void {
    setZoomedId(undefined);
    setWanted((index + step + pages.length) % pages.length);
  }

  const paging =
    pages.length > 1
      ? [
          {
            label: words().previous,
            glyph: ChevronLeft,
            onPress: () => turn(-1),
            repeatable: true,
          },
          { label: words().next, glyph: ChevronRight, onPress: () => turn(1), repeatable: true },
        ]
      : [];
  const tools = (
    <>
      {pagingAbove && paging.map((step) => <IconButton key={step.label} {...step} />)}
      <IconButton
        glyph={zoomed ? ZoomOut : ZoomIn}
        label={zoomed ? words().zoomOut : words().zoomIn}
        disabled={!uri}
        onPress={() => zoom.current?.toggle()}
      />
    </>
  );
  const pagingBelow = pagingAbove ? [] : paging;
  const footer = (pagingBelow.length > 0 || edits) && (
    <>
      <ActionRow actions={pagingBelow} />
      {edits && (
        <PageTools
          edits={edits}
          page={page}
          index={index}
          count={pages.length}
          onMoved={setWanted}
          onCrop={() => setCropping(true)}
        />
      )}
    </>
  );

  return (
    <Overlay label={words().preview} onClose={onClose}>
      <Themed scheme="dark">
        <Screen title={title} onClose={onClose} tools={tools} footer={footer}>
          {uri ? (
            <ZoomView
              key={page.id}
              ref={zoom}
              uri={uri}
              label={title}
              picture={{ width: page.widthPx, height: page.heightPx }}
              onZoomed={(closer) => setZoomedId(closer ? page.id : undefined)}
              onSwipe={turn}
            />
          ) : uri === null ? (
            <EmptyState
              glyph={ImageOff}
              title={words().missingTitle}
              body={edits ? words().missingInDraft : words().missingElsewhere}
            />
          ) : (
            <Loading />
          )}
        </Screen>
      </Themed>
    </Overlay>
  );
}
