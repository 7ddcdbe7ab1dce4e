import { useState, type ReactNode } from 'react';
import type { Capture, Version } from '../../common/model/capture';
import { PagePreview } from '../../components/PagePreview';
import { PdfPreview } from '../../components/PdfPreview';
import { useCaptures, useServices } from './services';
import { useOverlayExit } from './useOverlayExit';

/** Returns the read-only preview to render, and the call that opens it on a capture. */
export function usePageViewer(
  pickVersion: (capture: Capture) => Version = (capture) => capture,
): [viewer: ReactNode, view: (captureId: string) => void] {
  const { platform } = useServices();
  const [id, setId] = useState<string>();
  const pages = useCaptures((all) => {
    const capture = id ? all.get(id) : undefined;
    return capture && pickVersion(capture).pages;
  });
  const close = (): void => setId(undefined);
  useOverlayExit(Boolean(pages?.length), close);
  if (!pages) return [null, setId];
  if (pages[0]?.pdf)
    return [<PdfPreview page={pages[0]} platform={platform} onClose={close} />, setId];
  const { open } = platform.files;
  return [<PagePreview pages={pages} firstShown={0} open={open} onClose={close} />, setId];
}
