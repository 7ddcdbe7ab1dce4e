import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { strings } from '../common/strings';
import { radius, space } from '../common/theme';
import { themed } from '../common/theme/themed';
import type { Page } from '../common/model/page';
import { Icon } from './Icon';
import { CreditCard, TriangleAlert } from './icons';
import { THUMBNAIL, Thumbnail, ThumbnailFrame, type OpenPicture } from './PagePicture';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';
import type { EdgeScroll } from './useEdgeScroll';
import { useHasLasted } from './useHasLasted';

export const SLOT_WIDTH = THUMBNAIL.width + space.s;
const HOLD_MS = 250;
const SLOP = 8;
const SPINNER_AFTER_MS = 400;

interface Props {
  id: string;
  /** Absent while the page is being stored. */
  page: Page | undefined;
  open: OpenPicture;
  edgeScroll: EdgeScroll;
  /** The page's stored place. */
  index: number;
  /** Where it is drawn, which differs while any page is dragged. */
  slot: number;
  /** In a strip that scrolls, a drag begins with a hold, so that a swipe still scrolls. */
  holdToDrag: boolean;
  draggable: boolean;
  onPress(pageId: string): void;
  onDrag(pageId: string, slot: number): void;
  onDrop(pageId: string, slot: number): void;
}

/** Most pages are stored in a blink, and a spinner for those would only flash. */
function PendingThumbnail(): ReactNode {
  const slow = useHasLasted(true, SPINNER_AFTER_MS);
  return <ThumbnailFrame>{slow && <Spinner />}</ThumbnailFrame>;
}

export const StripPage = memo(function StripPage(props: Props): ReactNode {
  const { id, page, open, index, slot, holdToDrag, draggable } = props;
  const { edgeScroll, onPress, onDrag, onDrop } = props;
  const showsCardNumber = page?.cardCheck?.result === 'found';
  const styles = useStyles();
  const { scanning, pages } = strings();
  const describe = showsCardNumber
    ? scanning.pageWithCard
    : page?.unreadable
      ? scanning.unreadablePage
      : pages.page;
  const [x] = useState(() => new Animated.Value(slot * SLOT_WIDTH));
  const [dragging, setDragging] = useState(false);
  // A browser ends a drag by mouse with a click, which must not open the page.
  const dragged = useRef(false);
  const slotAt = (offset: number): number => index + Math.round(offset / SLOT_WIDTH);

  useEffect(() => {
    if (dragging) return;
    const toValue = slot * SLOT_WIDTH;
    const slide = Animated.timing(x, { toValue, duration: 120, useNativeDriver: false });
    slide.start();
    return () => slide.stop();
  }, [dragging, slot, x]);

  // `touchAction` goes in the gesture's settings. As a prop of the detector, where the types want
  // it, it is lost whenever the settings change.
  const browserScrolling = { touchAction: holdToDrag ? 'pan-x' : 'pan-y' };
  const drag = usePanGesture({
    testID: `drag ${id}`,
    enabled: draggable,
    ...browserScrolling,
    // iOS reads a hold of 0 ms as "drag at the first touch"; only an absent one is off.
    ...(holdToDrag ? { activateAfterLongPress: HOLD_MS } : { activeOffsetX: [-SLOP, SLOP] }),
    onActivate: () => {
      setDragging(true);
      onDrag(id, index);
      edgeScroll.start({ left: index * SLOT_WIDTH, width: THUMBNAIL.width }, (distance) => {
        x.setValue(index * SLOT_WIDTH + distance);
        onDrag(id, slotAt(distance));
      });
    },
    onUpdate: ({ translationX }) => {
      dragged.current ||= Math.abs(translationX) > SLOP;
      edgeScroll.move(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      edgeScroll.move(translationX);
      const distance = edgeScroll.stop();
      setDragging(false);
      onDrop(id, canceled ? index : slotAt(distance));
      setTimeout(() => (dragged.current = false));
    },
  });

  return (
    <Animated.View
      style={[
        styles.page,
        dragging && styles.dragging,
        { transform: [{ translateX: x }, { scale: dragging ? 1.12 : 1 }] },
      ]}
    >
      <GestureDetector gesture={drag}>
        <Tappable
          aria-label={describe(index + 1)}
          aria-hidden={!page}
          aria-busy={Boolean(page?.unfinished)}
          disabled={!page}
          onPress={() => {
            if (!dragged.current) onPress(id);
          }}
        >
          {page ? <Thumbnail name={page.thumbnailName} open={open} /> : <PendingThumbnail />}
          {(showsCardNumber || page?.unreadable) && (
            <View style={[styles.warning, showsCardNumber && styles.cardWarning]}>
              <View style={[styles.sign, showsCardNumber && styles.cardSign]}>
                <Icon
                  glyph={showsCardNumber ? CreditCard : TriangleAlert}
                  color="ground"
                  size={18}
                />
              </View>
            </View>
          )}
          <View style={styles.number}>
            <Text variant="caption" color="ground">
              {slot + 1}
            </Text>
          </View>
        </Tappable>
      </GestureDetector>
    </Animated.View>
  );
});

const useStyles = themed((colors) => ({
  page: { position: 'absolute', top: 0, left: 0 },
  dragging: { zIndex: 1 },
  warning: {
    ...THUMBNAIL,
    position: 'absolute',
    alignItems: 'flex-end',
    borderWidth: 3,
    borderRadius: radius.small,
    borderColor: colors.waiting,
  },
  sign: { padding: 2, borderBottomLeftRadius: radius.small, backgroundColor: colors.waiting },
  cardWarning: { borderColor: colors.failed },
  cardSign: { backgroundColor: colors.failed },
  number: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderTopRightRadius: radius.small,
    borderBottomLeftRadius: radius.small,
    backgroundColor: colors.text,
  },
}));
