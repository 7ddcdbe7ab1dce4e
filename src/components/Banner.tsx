import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../common/theme';
import { useColors } from '../common/theme/themed';
import { ActionRow, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from './icons';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBreakpoints } from './useBreakpoints';

const GLYPHS = { neutral: Info, sent: CircleCheck, waiting: TriangleAlert, failed: CircleAlert };

export interface BannerProps {
  tone: Tone;
  glyph?: Glyph;
  title: string;
  body?: string;
  /** A body that is left out where height is short. */
  hint?: string;
  actions?: readonly Action[];
}

/** Says what happened and what to do, in place, and is read aloud when it appears. */
export function Banner(props: BannerProps): ReactNode {
  const { cramped } = useBreakpoints();
  const { tone, glyph, title, hint, body = cramped ? undefined : hint, actions = [] } = props;
  const colors = useColors();
  const { ink, tint } = tones[tone];
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <View role={tone === 'failed' ? 'alert' : 'status'} aria-live="polite" style={styles.message}>
        <Icon glyph={glyph ?? GLYPHS[tone]} color={ink} size={22} />
        <View style={styles.words}>
          <Text variant="label" color={tone === 'neutral' ? 'text' : ink}>
            {title}
          </Text>
          {body ? <Text variant="secondary">{body}</Text> : null}
        </View>
      </View>
      <ActionRow actions={actions.map((action) => ({ look: 'raised', ...action }))} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.m, gap: space.m, borderRadius: radius.group },
  message: { flexDirection: 'row', gap: space.m },
  words: { flex: 1, gap: 2 },
});
