import { useState, type ReactNode } from 'react';
import type { Page } from '../common/model/capture';
import { strings } from '../common/strings';
import { clamp } from '../common/utils/statistics';
import { EmptyState } from './EmptyState';
import { ImageOff } from './icons';
import { Loading } from './Loading';
import { Overlay } from './Overlay';
import { PageBlackOut } from './PageBlackOut';
import { PageCropper } from './PageCropper';
import { usePictureUri, type OpenPicture } from './PagePicture';
import { PageTools, type PageEdits } from './PageTools';
import { PreviewScreen } from './PreviewScreen';
import { Themed } from './ThemeRoot';

interface Props {
  pages: readonly Page[];
  firstShown: number;
  open: OpenPicture;
  /** Without these, the preview is read-only. */
  edits?: PageEdits;
  onClose(): void;
}

/** One page at a time, full screen. It tracks the page by index, since a rotated page gets a new id. */
export function PagePreview({ pages, firstShown, open, edits, onClose }: Props): ReactNode {
  const words = strings().pages;
  const [wanted, setWanted] = useState(firstShown);
  const [editor, setEditor] = useState<'corners' | 'bar'>();
  const index = clamp(wanted, 0, pages.length - 1);
  const page = pages[index];
  const uri = usePictureUri(page?.fileName ?? '', open);
  if (!page) return null;

  const close = editor ? (): void => setEditor(undefined) : onClose;
  const missing = (
    <EmptyState
      glyph={ImageOff}
      title={words.missingTitle}
      body={edits ? words.missingInDraft : words.missingElsewhere}
    />
  );
  return (
    <Overlay label={words.preview} onClose={close}>
      <Themed scheme="dark">
        {editor === 'corners' && edits ? (
          <PageCropper
            // The scanner may finish the page while it is open.
            key={page.fileName}
            page={page}
            open={open}
            onCrop={(corners) => edits.crop(page.id, corners)}
            onClose={close}
          />
        ) : editor === 'bar' && edits && uri ? (
          <PageBlackOut
            key={page.fileName}
            page={page}
            uri={uri}
            onBlackOut={(corners) => edits.blackOut(page.id, { corners, fileName: page.fileName })}
            onClose={close}
          />
        ) : (
          <PreviewScreen
            index={index}
            count={pages.length}
            picture={uri ? { ...page, uri } : undefined}
            fallback={uri === null ? missing : <Loading />}
            onTurn={setWanted}
            onClose={close}
          >
            {edits && (
              <PageTools
                edits={edits}
                page={page}
                index={index}
                count={pages.length}
                onMoved={setWanted}
                onCrop={() => setEditor('corners')}
                onPlaceBar={() => setEditor(uri ? 'bar' : undefined)}
              />
            )}
          </PreviewScreen>
        )}
      </Themed>
    </Overlay>
  );
}
