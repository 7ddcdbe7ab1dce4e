import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Capture, Version } from '../../common/model/capture';
import { PagePreview } from '../../components/PagePreview';
import { PdfPreview } from '../../components/PdfPreview';
import { useServices } from './services';
import { useOverlayExit } from './useOverlayExit';

/** Returns the read-only preview to render, and the call that opens it on a capture. */
export function usePageViewer(
  versionOf: (capture: Capture) => Version = (capture) => capture,
): [viewer: ReactNode, view: (captureId: string) => void] {
  const { captures, platform } = useServices();
  const [id, setId] = useState<string>();
  const pages = useStore(captures.state, ({ all }) => {
    const capture = id ? all.get(id) : undefined;
    return capture && versionOf(capture).pages;
  });
  const close = (): void => setId(undefined);
  useOverlayExit(Boolean(pages?.length), close);
  return [
    pages?.[0]?.pdf ? (
      <PdfPreview page={pages[0]} platform={platform} onClose={close} />
    ) : (
      pages && (
        <PagePreview pages={pages} firstShown={0} open={platform.files.open} onClose={close} />
      )
    ),
    setId,
  ];
}
