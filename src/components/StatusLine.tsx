import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../common/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

export interface StatusLineProps {
  tone: Tone;
  glyph: Glyph;
  label: string;
}

/** A state told three ways: by icon, by word and by colour. */
export function StatusLine({ tone, glyph, label }: StatusLineProps): ReactNode {
  const { ink } = tones[tone];
  return (
    <View style={styles.line}>
      <Icon glyph={glyph} color={ink} size={18} />
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
