import { useState, type ReactNode } from 'react';
import type { Platform } from '../common/interfaces/platform';
import type { Page } from '../common/model/capture';
import { strings } from '../common/strings';
import { EmptyState } from './EmptyState';
import { FileText } from './icons';
import { Loading } from './Loading';
import { Overlay } from './Overlay';
import { PreviewScreen } from './PreviewScreen';
import { Content } from './Screen';
import { Text } from './Text';
import { Themed } from './ThemeRoot';
import { usePdfPage } from './usePdfPage';

interface Props {
  page: Page;
  platform: Pick<Platform, 'files' | 'pdfs'>;
  /** What can be done to the PDF. Without it, the preview is read-only. */
  children?: ReactNode;
  onClose(): void;
}

/** An imported PDF, one page at a time, full screen. */
export function PdfPreview({ page, platform, children, onClose }: Props): ReactNode {
  const [index, setIndex] = useState(0);
  const { pageCount, shown } = usePdfPage(platform, page.fileName, index + 1);
  const name = page.pdf?.name ?? '';
  const whyNotShown = typeof shown === 'string' && (
    <Content>
      <EmptyState glyph={FileText} title={name} body={strings().pdfs.notShown[shown]} />
    </Content>
  );
  return (
    <Overlay label={strings().pages.preview} onClose={onClose}>
      <Themed scheme="dark">
        <PreviewScreen
          index={index}
          count={pageCount}
          picture={typeof shown === 'object' ? shown : undefined}
          fallback={whyNotShown || <Loading />}
          onTurn={setIndex}
          onClose={onClose}
        >
          {pageCount > 0 ? (
            <>
              <Text variant="secondary" color="secondary" centered>
                {name}
              </Text>
              {children}
            </>
          ) : (
            children
          )}
        </PreviewScreen>
      </Themed>
    </Overlay>
  );
}
