import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Capture } from '../../common/model/capture';
import { findDocType } from '../../common/model/docTypes';
import { summarize } from '../../common/format/summary';
import { space } from '../../common/theme';
import { Icon } from '../../components/Icon';
import { KIND_GLYPHS } from '../../components/kindGlyphs';
import { Thumbnail, ThumbnailFrame } from '../../components/PagePicture';
import { Text } from '../../components/Text';
import { useTextScale } from '../../components/useTextScale';
import { useAccount, useServices } from './services';

/** With less width than this, the text wraps to below the picture. */
const LEAST_WIDTH = 112;

/** The first page, or the kind's icon once the pages are gone. */
export function CaptureThumbnail({ capture }: { capture: Capture }): ReactNode {
  const { open } = useServices().platform.files;
  const [first] = capture.pages;
  if (first) return <Thumbnail name={first.thumbnailName} open={open} />;
  return (
    <ThumbnailFrame>
      <Icon glyph={KIND_GLYPHS[capture.kind]} color="secondary" />
    </ThumbnailFrame>
  );
}

interface Props {
  capture: Capture;
  /** Further lines, such as its state. */
  children: ReactNode;
}

export function CaptureSummary({ capture, children }: Props): ReactNode {
  const textScale = useTextScale();
  const fields = findDocType(useAccount(), capture.kind)?.fields;
  const { title, amount, facts } = summarize(capture, fields);
  return (
    <View style={[styles.summary, { flexBasis: LEAST_WIDTH * textScale }]}>
      <View style={styles.headline}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        {amount && (
          <Text variant="strong" style={styles.amount}>
            {amount}
          </Text>
        )}
      </View>
      <Text variant="secondary" color="secondary">
        {facts}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  title: { flexGrow: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});
