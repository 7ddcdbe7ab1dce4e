import type { ReactNode } from 'react';
import { View } from 'react-native';
import { strings } from '../../common/strings';
import { radius, size, space } from '../../common/theme';
import { themed } from '../../common/theme/themed';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Images } from '../../components/icons';
import { GuardMoves } from '../../components/TapGuard';
import { Tappable } from '../../components/Tappable';
import { useBreakpoints } from '../../components/useBreakpoints';

interface Props {
  canShoot: boolean;
  retaking: boolean;
  finish: { label: string; ready: boolean; onPress(): void };
  onShoot(): void;
  onImport(): void;
}

export function Controls({ canShoot, retaking, finish, onShoot, onImport }: Props): ReactNode {
  const words = strings().capture;
  const styles = useStyles();
  const { sideways, largeText } = useBreakpoints();
  return (
    <View
      style={[styles.controls, sideways ? styles.column : styles.row, largeText && styles.close]}
    >
      <View style={styles.side}>
        <IconButton
          glyph={Images}
          label={words.importFromGallery}
          caption={largeText ? undefined : words.importFromGallery}
          onPress={onImport}
        />
      </View>
      {/* A retake takes one picture, and the tap that follows it must not add a page. */}
      <GuardMoves place={retaking ? 'retake' : 'add'}>
        <Tappable
          aria-label={words.shutter}
          disabled={!canShoot}
          repeatable={!retaking}
          onPress={onShoot}
          style={styles.ring}
        >
          <View style={styles.shutter} />
        </Tappable>
      </GuardMoves>
      <View style={styles.side}>
        <Button
          label={finish.label}
          compact={largeText}
          look={finish.ready ? 'primary' : 'secondary'}
          onPress={finish.onPress}
          style={styles.finish}
        />
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  controls: { rowGap: space.m, padding: space.m },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.content,
    columnGap: space.xl,
  },
  column: { flexDirection: 'column-reverse', minWidth: 128 },
  close: { columnGap: space.xs, paddingHorizontal: space.xs },
  side: { flex: 1, justifyContent: 'center' },
  finish: { paddingHorizontal: space.xs },
  ring: {
    alignSelf: 'center',
    width: size.shutter,
    height: size.shutter,
    padding: space.xs,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colors.text,
  },
  shutter: { flex: 1, borderRadius: radius.round, backgroundColor: colors.text },
}));
