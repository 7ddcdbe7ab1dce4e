import { useState, type ReactNode } from 'react';
import type { Page } from '../common/model/capture';
import type { Corners } from '../common/scan/geometry';
import { strings } from '../common/strings';
import { Button } from './Button';
import { CornerEditor, makeReachable } from './CornerEditor';
import { EmptyState } from './EmptyState';
import { ImageOff } from './icons';
import { Loading } from './Loading';
import { usePictureUri, type OpenPicture } from './PagePicture';
import { Screen } from './Screen';
import { useBreakpoints } from './useBreakpoints';
import { useBusy } from './useBusy';

interface Props {
  page: Page;
  open: OpenPicture;
  onCrop(corners: Corners): Promise<void>;
  onClose(): void;
}

/** The preview while a page's corners are moved. A page with no original is its own. */
export function PageCropper({ page, open, onCrop, onClose }: Props): ReactNode {
  const { fileName, widthPx, heightPx } = page.original ?? page;
  const uri = usePictureUri(fileName, open);
  const [corners, setCorners] = useState(() => makeReachable(page.original?.corners));
  const [busy, during] = useBusy();
  const { scanning, pages } = strings();
  const apply = (): void => void during(onCrop(corners)).then(onClose);
  const { sideways } = useBreakpoints();
  const button = uri !== null && (
    <Button label={scanning.applyCrop} compact={sideways} busy={busy} onPress={apply} />
  );
  return (
    <Screen
      title={scanning.cropTitle}
      onClose={onClose}
      tools={sideways && button}
      footer={!sideways && button}
    >
      {uri ? (
        <CornerEditor
          uri={uri}
          picture={{ width: widthPx, height: heightPx }}
          turns={page.original?.turns ?? 0}
          corners={corners}
          onChange={setCorners}
        />
      ) : uri === null ? (
        <EmptyState glyph={ImageOff} title={pages.missingTitle} body={pages.missingInDraft} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
