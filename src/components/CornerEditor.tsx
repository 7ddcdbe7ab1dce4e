import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { QuarterTurns } from '../common/interfaces/platform';
import {
  distance,
  homographyOnto,
  isConvex,
  mapCorners,
  project,
  turned,
  WHOLE,
  type Corners,
  type Point,
} from '../common/scan/geometry';
import { strings } from '../common/strings';
import { useColors } from '../common/theme/themed';
import { clamp } from '../common/utils/statistics';
import { DragHandle, HANDLE } from './DragHandle';
import type { Size } from './zoomGeometry';

/** The shortest side of a crop, as a share of the photo. */
const LEAST_SIDE = 0.05;

const onPhoto = ([x, y]: Point): Point => [clamp(x, 0, 1), clamp(y, 0, 1)];

function isUsable(corners: Corners): boolean {
  const isApart = (from: Point, at: number): boolean =>
    distance(from, corners[(at + 1) % 4]!) >= LEAST_SIDE;
  return isConvex(corners) && corners.every(isApart);
}

/** The scanner's corners can lie outside the photo, where no finger could reach them. */
export function makeReachable(corners: Corners = WHOLE): Corners {
  const moved = mapCorners(corners, onPhoto);
  return isUsable(moved) ? moved : WHOLE;
}

/** The same outline on the picture once that is turned clockwise, from its new top left. */
function turnWithPicture(corners: Corners, turns: number): Corners {
  const toTurned = homographyOnto(turned(WHOLE, ((4 - turns) % 4) as QuarterTurns));
  return mapCorners(turned(corners, (turns % 4) as QuarterTurns), (at) => project(toTurned, at));
}

interface Props {
  uri: string;
  picture: Size;
  /** How the picture is shown. */
  turns: QuarterTurns;
  /** As fractions of the unturned picture. */
  corners: Corners;
  onChange(corners: Corners): void;
}

/** A photo with four corners to drag. A move that would cross or fold the outline is ignored. */
export function CornerEditor({ uri, picture, turns, corners, onChange }: Props): ReactNode {
  const colors = useColors();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [across, down] =
    turns % 2 ? [picture.height, picture.width] : [picture.width, picture.height];
  const scale = Math.min((frame.width - HANDLE) / across, (frame.height - HANDLE) / down);
  const [width, height] = [across * scale, down * scale];
  const shown = turnWithPicture(corners, turns);
  const points = mapCorners(shown, ([x, y]) => [x * width, y * height]);
  const outline = `M${points.join('L')}Z`;

  function move(corner: Point, [x, y]: Point): void {
    const to = onPhoto([x / width, y / height]);
    const moved = mapCorners(shown, (point) => (point === corner ? to : point));
    if (isUsable(moved)) onChange(turnWithPicture(moved, 4 - turns));
  }

  return (
    <View
      testID="corner-editor"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={styles.frame}
    >
      {scale > 0 && (
        // Android gives no touch to what lies outside its parent, so the handles get a margin.
        <View style={{ width: width + HANDLE, height: height + HANDLE, padding: HANDLE / 2 }}>
          <View aria-hidden style={[styles.centred, { width, height }]}>
            <Image
              source={{ uri }}
              resizeMethod="resize"
              style={{
                width: picture.width * scale,
                height: picture.height * scale,
                transform: [{ rotate: `${90 * turns}deg` }],
              }}
            />
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
              <Path
                d={`M0,0H${width}V${height}H0Z${outline}`}
                fillRule="evenodd"
                fillOpacity={0.55}
              />
              <Path d={outline} fill="none" stroke={colors.accent} strokeWidth={3} />
            </Svg>
          </View>
          {strings().scanning.corners.map((label, at) => (
            <DragHandle
              key={at}
              label={label}
              at={points[at]!}
              onMove={(to) => move(shown[at]!, to)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
