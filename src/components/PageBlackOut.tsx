import { useState, type ComponentProps, type ReactNode } from 'react';
import type { Page } from '../common/model/capture';
import { drawBar } from '../common/scan/bars';
import { distance, scaled, type Corners, type Point } from '../common/scan/geometry';
import { strings } from '../common/strings';
import { clamp } from '../common/utils/statistics';
import { BarEditor, type Bar } from './BarEditor';
import { ActionRow, Button } from './Button';
import { IconButton } from './IconButton';
import { Minus, Plus, ZoomIn, ZoomOut } from './icons';
import { Screen } from './Screen';
import { useBreakpoints } from './useBreakpoints';
import { useBusy } from './useBusy';

/** Of the page's long edge: about one row of print. */
const USUAL_THICKNESS = 0.025;
const THICKENING = 1.25;
/** How much wider than the bar a close-up is. */
const CLOSE_UP_ROOM = 1.2;
const MOST_ZOOM = 3;

const findMiddle = (from: Point, to: Point): Point => [
  (from[0] + to[0]) / 2,
  (from[1] + to[1]) / 2,
];

/** Over a number that was found, or else across the middle of the page. */
function placeFirstBar({ widthPx, heightPx, cardCheck }: Page): Bar {
  const bars = (cardCheck?.boxes ?? []).map((finding): Bar => {
    const [a, b, c, d] = scaled(finding, widthPx, heightPx);
    return { ends: [findMiddle(a, d), findMiddle(b, c)], thickness: distance(a, d) };
  });
  // A number can be found in several pieces, each of which begins where the one before ends.
  const lengthen = (bar: Bar, { ends }: Bar): Bar =>
    distance(bar.ends[1], ends[0]) < 2 * bar.thickness
      ? { ...bar, ends: [bar.ends[0], ends[1]] }
      : bar;
  if (bars.length > 0) return bars.reduce(lengthen);
  const placeEnd = (share: number): Point => [share * widthPx, heightPx / 2];
  const thickness = USUAL_THICKNESS * Math.max(widthPx, heightPx);
  return { ends: [placeEnd(0.25), placeEnd(0.75)], thickness };
}

interface Props {
  page: Page;
  uri: string;
  /** The bar is given in fractions of the page. */
  onBlackOut(bar: Corners): Promise<void>;
  onClose(): void;
}

/** The preview while a bar is placed by hand. */
export function PageBlackOut({ page, uri, onBlackOut, onClose }: Props): ReactNode {
  const { widthPx, heightPx } = page;
  const [bar, setBar] = useState(() => placeFirstBar(page));
  const [closeUp, setCloseUp] = useState<ComponentProps<typeof BarEditor>['closeUp']>();
  const [busy, during] = useBusy();
  const { sideways } = useBreakpoints();
  const { scanning, pages } = strings();

  function apply(): void {
    const corners = scaled(drawBar(...bar.ends, bar.thickness), 1 / widthPx, 1 / heightPx);
    void during(onBlackOut(corners)).then(onClose);
  }

  function toggleCloseUp(): void {
    const width = Math.max(CLOSE_UP_ROOM * distance(...bar.ends), widthPx / MOST_ZOOM);
    setCloseUp(closeUp ? undefined : { middle: findMiddle(...bar.ends), width });
  }

  const thicken = (by: number) => (): void =>
    setBar((last) => ({ ...last, thickness: clamp(last.thickness * by, 4, heightPx) }));
  const sizing = [
    { label: scanning.thinner, glyph: Minus, repeatable: true, onPress: thicken(1 / THICKENING) },
    { label: scanning.thicker, glyph: Plus, repeatable: true, onPress: thicken(THICKENING) },
  ];
  const button = (
    <Button label={scanning.applyBar} compact={sideways} busy={busy} onPress={apply} />
  );
  return (
    <Screen
      title={scanning.barTitle}
      onClose={onClose}
      tools={
        <>
          {sideways && sizing.map((tool) => <IconButton key={tool.label} {...tool} />)}
          <IconButton
            glyph={closeUp ? ZoomOut : ZoomIn}
            label={closeUp ? pages.zoomOut : pages.zoomIn}
            onPress={toggleCloseUp}
          />
          {sideways && button}
        </>
      }
      footer={
        !sideways && (
          <>
            <ActionRow actions={sizing} />
            {button}
          </>
        )
      }
    >
      <BarEditor
        uri={uri}
        picture={{ width: widthPx, height: heightPx }}
        bar={bar}
        closeUp={closeUp}
        onChange={setBar}
      />
    </Screen>
  );
}
