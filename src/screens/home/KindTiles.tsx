import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { DocKind } from '../../common/model/docTypes';
import { strings } from '../../common/strings';
import { radius, size, space } from '../../common/theme';
import { themed } from '../../common/theme/themed';
import { Icon } from '../../components/Icon';
import { KIND_GLYPHS } from '../../components/kindGlyphs';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';

const MOST_TILE_HEIGHT = 156;

interface Props {
  kinds: readonly DocKind[];
  onPick(kind: DocKind): void;
}

export function KindTiles({ kinds, onPick }: Props): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { largeText, cramped: flat, sideways } = useBreakpoints();
  const flexBasis = largeText ? '100%' : sideways ? '20%' : '40%';
  const shape = flat ? styles.flat : { minHeight: Math.min(height / 6, MOST_TILE_HEIGHT) };
  return (
    <View style={styles.section}>
      <Text heading={2} variant="label" color="secondary">
        {strings().home.newDocument}
      </Text>
      <View role="group" aria-label={strings().home.newDocument} style={styles.grid}>
        {kinds.map((kind) => (
          <Tappable
            key={kind}
            testID="kind-tile"
            onPress={() => onPick(kind)}
            style={[styles.tile, shape, { flexBasis }]}
          >
            <Icon glyph={KIND_GLYPHS[kind]} color="onAccent" size={flat ? 28 : 40} />
            <Text variant={flat ? 'strong' : 'title'} color="onAccent">
              {strings().kinds[kind]}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  section: { gap: space.s },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.l,
    borderRadius: radius.group,
    backgroundColor: colors.accent,
  },
  flat: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.s,
    minHeight: size.row + space.l,
    paddingVertical: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
  },
}));
