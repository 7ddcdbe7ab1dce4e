import { useRef, useState, type ReactNode } from 'react';
import { strings } from '../common/strings';
import { ActionRow } from './Button';
import { IconButton } from './IconButton';
import { ChevronLeft, ChevronRight, ZoomIn, ZoomOut } from './icons';
import { Screen } from './Screen';
import { useBreakpoints } from './useBreakpoints';
import { ZoomView, type ZoomHandle } from './ZoomView';

interface Props {
  index: number;
  /** 0 while the pages cannot be counted. */
  count: number;
  picture: { uri: string; widthPx: number; heightPx: number } | undefined;
  /** Shown while there is no picture. */
  fallback: ReactNode;
  /** Shown at the bottom. */
  children?: ReactNode;
  onTurn(index: number): void;
  onClose(): void;
}

/** One page of a document, to zoom into and to turn. */
export function PreviewScreen(props: Props): ReactNode {
  const { index, count, picture, fallback, children, onTurn, onClose } = props;
  const words = strings().pages;
  const [zoomedUri, setZoomedUri] = useState<string>();
  const zoom = useRef<ZoomHandle>(null);
  const { sideways, cramped } = useBreakpoints();
  const title = count > 0 ? words.pageNumber(index + 1, count) : words.preview;
  const zoomed = picture !== undefined && zoomedUri === picture.uri;

  function turn(step: number): void {
    if (count < 2) return;
    setZoomedUri(undefined);
    onTurn((index + step + count) % count);
  }

  const paging = [
    { label: words.previous, glyph: ChevronLeft, onPress: () => turn(-1), repeatable: true },
    { label: words.next, glyph: ChevronRight, onPress: () => turn(1), repeatable: true },
  ];
  const pagingAbove = count > 1 && (sideways || cramped);
  const pagingBelow = count > 1 && !pagingAbove;
  const tools = count > 0 && (
    <>
      {pagingAbove && paging.map((step) => <IconButton key={step.label} {...step} />)}
      <IconButton
        glyph={zoomed ? ZoomOut : ZoomIn}
        label={zoomed ? words.zoomOut : words.zoomIn}
        disabled={!picture}
        onPress={() => zoom.current?.toggle()}
      />
    </>
  );
  const footer = (pagingBelow || children) && (
    <>
      {pagingBelow && <ActionRow actions={paging} />}
      {children}
    </>
  );

  return (
    <Screen title={title} onClose={onClose} tools={tools} footer={footer}>
      {picture ? (
        <ZoomView
          key={picture.uri}
          ref={zoom}
          uri={picture.uri}
          label={title}
          picture={{ width: picture.widthPx, height: picture.heightPx }}
          onZoomed={(closer) => setZoomedUri(closer ? picture.uri : undefined)}
          onSwipe={turn}
        />
      ) : (
        fallback
      )}
    </Screen>
  );
}
