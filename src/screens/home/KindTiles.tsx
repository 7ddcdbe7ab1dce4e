import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DocKind } from '../../common/capture/docTypes';
import { strings } from '../../common/strings';
import { radius, space } from '../../common/theme';
import { themed } from '../../common/theme/themed';
import { GroupHeading } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { KIND_GLYPHS } from '../../components/kindGlyphs';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useTextScale } from '../../components/useTextScale';

interface Props {
  kinds: readonly DocKind[];
  onPick(kind: DocKind): void;
}

/** The tiles sit at the bottom, under the thumb, and take up the room that notices leave. */
export function KindTiles({ kinds, onPick }: Props): ReactNode {
  const styles = useStyles();
  const wide = useTextScale() > 1.3 || kinds.length < 3;
  return (
    <View style={styles.section}>
      <GroupHeading title={strings.home.newDocument} />
      <View
        role="group"
        aria-label={strings.home.newDocument}
        style={[styles.grid, !wide && styles.growing]}
      >
        {kinds.map((kind) => (
          <Tappable
            key={kind}
            testID="kind-tile"
            onPress={() => onPick(kind)}
            style={[styles.tile, wide && styles.wide]}
          >
            <Icon glyph={KIND_GLYPHS[kind]} color="onAccent" size={40} />
            <Text variant="title" color="onAccent">
              {strings.kinds[kind]}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  section: { flexGrow: 1, justifyContent: 'flex-end', gap: space.s },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: space.m },
  growing: { flexGrow: 1, maxHeight: 340 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.l,
    borderRadius: radius.group,
    backgroundColor: colors.accent,
  },
  wide: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.l,
    minHeight: 112,
  },
}));
