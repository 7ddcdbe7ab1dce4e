import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings, type Strings } from '../common/strings';
import { space } from '../common/theme';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { ArrowLeft, ArrowRight, Camera, RotateCw, Trash } from './icons';
import { useBusy } from './useBusy';

const words = (): Strings['pages'] => strings().pages;

export interface PageEdits {
  rotate(pageId: string): Promise<void>;
  move(pageId: string, index: number): Promise<void>;
  remove(pageId: string): Promise<void>;
  retake(pageId: string): void;
}

interface Props {
  edits: PageEdits;
  pageId: string;
  index: number;
  count: number;
  onMoved(index: number): void;
}

/** What can be done to a draft's page. Delete asks in place, with the page still in view. */
export function PageTools({ edits, pageId, index, count, onMoved }: Props): ReactNode {
  const [busy, during] = useBusy();
  const [doomedId, setDoomedId] = useState<string>();
  const moveTo = (to: number): void => void during(edits.move(pageId, to).then(() => onMoved(to)));

  if (doomedId === pageId) {
    return (
      <Banner
        tone="failed"
        glyph={Trash}
        title={words().deleteTitle(index + 1)}
        body={words().deleteBody}
        // Cancel takes the place of Delete, where a hasty second tap lands.
        actions={[
          {
            label: words().deletePage,
            look: 'alarming',
            onPress: () => void during(edits.remove(pageId)),
          },
          { label: strings().cancel, onPress: () => setDoomedId(undefined) },
        ]}
      />
    );
  }
  return (
    <View style={styles.tools}>
      <IconButton
        glyph={RotateCw}
        label={words().rotate}
        caption={words().rotate}
        disabled={busy}
        onPress={() => void during(edits.rotate(pageId))}
      />
      <IconButton
        glyph={Camera}
        label={words().retake}
        caption={words().retake}
        disabled={busy}
        onPress={() => edits.retake(pageId)}
      />
      {count > 1 && (
        <>
          <IconButton
            glyph={ArrowLeft}
            label={words().moveEarlier}
            caption={words().earlier}
            disabled={busy || index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <IconButton
            glyph={ArrowRight}
            label={words().moveLater}
            caption={words().later}
            disabled={busy || index === count - 1}
            onPress={() => moveTo(index + 1)}
          />
        </>
      )}
      <IconButton
        glyph={Trash}
        label={strings().delete}
        caption={strings().delete}
        color="failed"
        disabled={busy}
        onPress={() => setDoomedId(pageId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingTop: space.xs,
  },
});
