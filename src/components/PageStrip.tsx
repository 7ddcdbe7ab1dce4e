import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { listPageIds, type Page } from '../common/model/capture';
import { space } from '../common/theme';
import { THUMBNAIL, type OpenPicture } from './PagePicture';
import { SLOT_WIDTH, StripPage } from './StripPage';
import { useEdgeScroll } from './useEdgeScroll';
import { useScrollLock } from './useScrollLock';

interface Props {
  pages: readonly Page[];
  /** The ids of pages that are still being stored. Each has its place ready before it arrives. */
  pending: readonly string[];
  open: OpenPicture;
  /** Shown after the last page. */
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
  const edgeScroll = useEdgeScroll();
  useEffect(() => {
    const scrollTo = (x: number): void => scroller.current?.scrollTo({ x, animated: false });
    edgeScroll.update({ width, contentWidth, scrollTo });
  }, [contentWidth, edgeScroll, width]);

  const ids = listPageIds(pages, pending);
  const order = ids.filter((id) => id !== drag?.id);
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
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => edgeScroll.update({ offset: nativeEvent.contentOffset.x })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={(grown) => {
        if (grown > contentWidth) scroller.current?.scrollToEnd({ animated: false });
        setContentWidth(grown);
      }}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <View style={{ width: ids.length * SLOT_WIDTH, height: THUMBNAIL.height }}>
        {ids.map((id, index) => (
          <StripPage
            key={id}
            id={id}
            page={pages[index]}
            open={open}
            edgeScroll={edgeScroll}
            index={index}
            slot={order.indexOf(id)}
            draggable={pages.length > 1 && index < pages.length}
            holdToDrag={contentWidth > width + 1}
            onPress={onPress}
            onDrag={dragTo}
            onDrop={drop}
          />
        ))}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { paddingVertical: space.xs },
});
