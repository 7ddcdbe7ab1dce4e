import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListEntry } from '../common/model/docTypes';
import { radius, size, space } from '../common/theme';
import { themed } from '../common/theme/themed';
import { Text } from './Text';

/** A longer name is set smaller, on two lines. */
const LETTERS_ON_A_LINE = 22;

interface Props {
  entry: ListEntry;
  suggested?: boolean;
}

/** Lies inside an input that holds a list's code, and names the entry. A tap goes through to the input. */
export function EntryCover({ entry, suggested }: Props): ReactNode {
  const styles = useStyles();
  const isLong = (entry.label ?? '').length > LETTERS_ON_A_LINE;
  return (
    <View style={[styles.cover, suggested && styles.suggested]}>
      <Text variant={isLong ? 'secondary' : 'body'} numberOfLines={2}>
        {entry.label}
      </Text>
      <Text variant="secondary" color="secondary" numberOfLines={1} style={styles.code}>
        {entry.value}
      </Text>
    </View>
  );
}

/** That of an input at fault, which is the thickest. */
const BORDER = 2;

const useStyles = themed((colors) => ({
  cover: {
    position: 'absolute',
    top: BORDER,
    bottom: BORDER,
    left: BORDER,
    right: size.row - BORDER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m - 1,
    borderTopLeftRadius: radius.group,
    borderBottomLeftRadius: radius.group,
    backgroundColor: colors.group,
    pointerEvents: 'none',
  },
  suggested: { backgroundColor: colors.waitingTint },
  code: { flexShrink: 0, maxWidth: '40%' },
}));
