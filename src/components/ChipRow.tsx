import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size, space } from '../common/theme';
import { Chips, type Shortcut } from './Chips';
import { useTextScale } from './useTextScale';

const WIDEST_CHIP = 264;

interface Props {
  shortcuts: readonly Shortcut[];
  value: string;
  style?: StyleProp<ViewStyle>;
  onPick(value: string): void;
}

/**
 * Chips in a row that scrolls sideways. A long name wraps, since its end may be all that tells it
 * from the next. The row never gets lower, so that a tap on a chip moves no field.
 */
export function ChipRow({ style, ...chips }: Props): ReactNode {
  const textScale = useTextScale();
  const { width } = useWindowDimensions();
  const [tallest, setTallest] = useState(0);
  if (chips.shortcuts.length === 0 && tallest === 0) return null;
  // The edge of the next chip stays in view, to show that the row scrolls.
  const maxWidth = Math.min(WIDEST_CHIP * textScale, width - 2 * space.l - space.xl);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) =>
        setTallest(Math.max(tallest, Math.floor(nativeEvent.layout.height)))
      }
      style={[style, { minHeight: tallest }]}
      contentContainerStyle={styles.chips}
    >
      <Chips {...chips} maxWidth={maxWidth} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.s, minHeight: size.target } });
