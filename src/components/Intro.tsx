import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../common/theme';
import { themed } from '../common/theme/themed';
import { Button, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useBreakpoints } from './useBreakpoints';

interface Props {
  glyph: Glyph;
  title: string;
  body: string;
  /** Sits in the top corner. */
  action?: Action;
}

/** The head of a screen that comes before Home. */
export function Intro({ glyph, title, body, action }: Props): ReactNode {
  const styles = useStyles();
  const { cramped, largeText } = useBreakpoints();
  return (
    <View style={[styles.intro, cramped && styles.tight]}>
      <View style={styles.top}>
        {!cramped && (
          <View style={styles.emblem}>
            <Icon glyph={glyph} color="ground" size={30} />
          </View>
        )}
        {action && <Button compact look="plain" style={styles.action} {...action} />}
      </View>
      <Text heading={1} variant={largeText ? 'title' : 'largeTitle'}>
        {title}
      </Text>
      <Text color="secondary">{body}</Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  intro: { gap: space.s, paddingTop: space.xxl, paddingBottom: space.s },
  tight: { paddingTop: space.m, paddingBottom: 0 },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  action: { marginLeft: 'auto' },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.row,
    height: size.row,
    marginBottom: space.s,
    borderRadius: radius.group,
    backgroundColor: colors.text,
  },
}));
