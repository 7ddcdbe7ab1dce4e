import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../common/theme';
import { themed } from '../common/theme/themed';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  title: string;
  body: string;
}

/** The head of a screen that comes before Home. */
export function Intro({ glyph, title, body }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.emblem}>
        <Icon glyph={glyph} color="ground" size={30} />
      </View>
      <Text heading={1} variant="largeTitle">
        {title}
      </Text>
      <Text color="secondary">{body}</Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  intro: { gap: space.s, paddingTop: space.xxl, paddingBottom: space.s },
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
