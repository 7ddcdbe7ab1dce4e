import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import type { Page } from '../common/capture/model';
import { space } from '../common/theme';
import { THUMBNAIL, ThumbnailFrame, type OpenPicture } from './PagePicture';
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
  /** The page is drawn in its new place until this settles. `index` may lie past either end. */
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
  if (drag) order.splice(Math.max(0, drag.slot), 0, drag.id);

  const dragTo = useCallback((id: string, slot: number) => {
    setDrag((last) => (last?.id === id && last.slot === slot ? last : { id, slot }));
  }, []);
  const drop = useCallback(
    (id: string, slot: number) => void onMove(id, slot).finally(() => setDrag(undefined)),
    [onMove],
  );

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
            page={page}
            open={open}
            index={index}
            slot={order.indexOf(page.id)}
            draggable={pages.length > 1}
            holdToDrag={contentWidth > width + 1}
            onPress={onPress}
            onDrag={dragTo}
            onDrop={drop}
          />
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
