import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../common/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  title: string;
  body: string;
  children?: ReactNode;
}

export function EmptyState({ glyph, title, body, children }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Icon glyph={glyph} color="secondary" size={48} />
      <Text heading={2} variant="title" centered>
        {title}
      </Text>
      <Text variant="secondary" color="secondary" centered>
        {body}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.m,
    width: '100%',
    maxWidth: 420,
    padding: space.l,
  },
});
