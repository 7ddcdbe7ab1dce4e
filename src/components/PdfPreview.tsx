import { useRef, useState, type ReactNode } from 'react';
import type { Platform } from '../common/interfaces/platform';
import type { Page } from '../common/model/capture';
import { strings, type Strings } from '../common/strings';
import { ActionRow } from './Button';
import { EmptyState } from './EmptyState';
import { IconButton } from './IconButton';
import { ChevronLeft, ChevronRight, FileText, ZoomIn, ZoomOut } from './icons';
import { Loading } from './Loading';
import { Overlay } from './Overlay';
import { Content, Screen } from './Screen';
import { Text } from './Text';
import { Themed } from './ThemeRoot';
import { usePdfPage } from './usePdfPage';
import { ZoomView, type ZoomHandle } from './ZoomView';

interface Props {
  page: Page;
  platform: Pick<Platform, 'files' | 'pdfs'>;
  /** What can be done to the PDF. Without it, the preview is read-only. */
  children?: ReactNode;
  onClose(): void;
}

const words = (): Strings['pages'] => strings().pages;

/** An imported PDF, one page at a time, full screen. */
export function PdfPreview({ page, platform, children, onClose }: Props): ReactNode {
  const [number, setNumber] = useState(1);
  const [zoomed, setZoomed] = useState(false);
  const zoom = useRef<ZoomHandle>(null);
  const { pageCount, shown } = usePdfPage(platform, page.localUri, number);
  const name = page.pdf?.name ?? '';
  const title = pageCount ? words().pageOf(number, pageCount) : words().preview;

  function turn(step: number): void {
    if (pageCount < 2) return;
    setZoomed(false);
    setNumber(((number - 1 + step + pageCount) % pageCount) + 1);
  }

  const paging = [
    { label: words().previous, glyph: ChevronLeft, onPress: () => turn(-1), repeatable: true },
    { label: words().next, glyph: ChevronRight, onPress: () => turn(1), repeatable: true },
  ];
  const tools = pageCount > 0 && (
    <IconButton
      glyph={zoomed ? ZoomOut : ZoomIn}
      label={zoomed ? words().zoomOut : words().zoomIn}
      onPress={() => zoom.current?.toggle()}
    />
  );
  const footer = (pageCount > 0 || children) && (
    <>
      {pageCount > 0 && (
        <Text variant="secondary" color="secondary" centered>
          {name}
        </Text>
      )}
      {pageCount > 1 && <ActionRow actions={paging} />}
      {children}
    </>
  );

  return (
    <Overlay label={words().preview} onClose={onClose}>
      <Themed scheme="dark">
        <Screen title={title} onClose={onClose} tools={tools} footer={footer}>
          {!shown ? (
            <Loading />
          ) : typeof shown === 'string' ? (
            <Content>
              <EmptyState glyph={FileText} title={name} body={strings().pdfs.notShown[shown]} />
            </Content>
          ) : (
            <ZoomView
              key={shown.uri}
              ref={zoom}
              uri={shown.uri}
              label={title}
              picture={{ width: shown.widthPx, height: shown.heightPx }}
              onZoomed={setZoomed}
              onSwipe={turn}
            />
          )}
        </Screen>
      </Themed>
    </Overlay>
  );
}
