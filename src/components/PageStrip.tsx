import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import type { Page } from '../common/capture/model';
import { space } from '../common/theme';
import { THUMBNAIL, Thumbnail, ThumbnailFrame, type OpenPicture } from './PagePicture';
import { Spinner } from './Spinner';
import { SLOT_WIDTH, StripPage } from './StripPage';
import { useScrollLock } from './useScrollLock';

interface Props {
  pages: readonly Page[];
  /** How many more pages are still being stored. */
  pending: number;
  open: OpenPicture;
  /** Follows the last page. */
  children?: ReactNode;
  onPress(pageId: string): void;
  /** The page is drawn in its new place until this settles. */
  onMove(pageId: string, index: number): Promise<void>;
}

/** The pages in order. Drag one to move it; the preview has buttons that do the same. */
export function PageStrip({ pages, pending, open, children, onPress, onMove }: Props): ReactNode {
  const scroller = useRef<ScrollViewInstance>(null);
  const [drag, setDrag] = useState<{ id: string; slot: number }>();
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const scrollLock = useScrollLock(drag !== undefined);

  const order = pages.map((page) => page.id).filter((id) => id !== drag?.id);
  if (drag) order.splice(drag.slot, 0, drag.id);
  const clamp = (slot: number): number => Math.max(0, Math.min(pages.length - 1, slot));

  function dragTo(id: string, slot: number): void {
    setDrag((last) => (last?.id === id && last.slot === slot ? last : { id, slot }));
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...scrollLock}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={(grown) => {
        if (grown > contentWidth) scroller.current?.scrollToEnd();
        setContentWidth(grown);
      }}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View style={{ width: pages.length * SLOT_WIDTH, height: THUMBNAIL.height }}>
        {pages.map((page, index) => (
          <StripPage
            key={page.id}
            index={index}
            slot={order.indexOf(page.id)}
            draggable={pages.length > 1}
            holdToDrag={contentWidth > width + 1}
            onPress={() => onPress(page.id)}
            onDrag={(slot) => dragTo(page.id, clamp(slot))}
            onDrop={(slot) => void onMove(page.id, clamp(slot)).finally(() => setDrag(undefined))}
          >
            <Thumbnail name={page.thumbnailUri} open={open} />
          </StripPage>
        ))}
      </View>
      {Array.from({ length: pending }, (_, index) => (
        <View key={index} style={styles.slot}>
          <ThumbnailFrame>
            <Spinner />
          </ThumbnailFrame>
        </View>
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingVertical: space.xs },
  slot: { width: SLOT_WIDTH },
});
