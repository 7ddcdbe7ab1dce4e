import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Crop, PlacedBar } from '../common/drafts/pageEdits';
import type { Page } from '../common/model/capture';
import type { DocKind } from '../common/model/docTypes';
import { KINDS } from '../common/model/kinds';
import { strings } from '../common/strings';
import { space } from '../common/theme';
import { ActionRow } from './Button';
import { CardNumberBanner } from './CardNumberBanner';
import { DeleteQuestion } from './DeleteQuestion';
import { IconButton } from './IconButton';
import {
  ArrowLeft,
  ArrowRight,
  Camera,
  Crop as CropGlyph,
  RotateCw,
  Strikethrough,
  Trash,
  Undo2,
} from './icons';
import { UnreadableBanner } from './UnreadableBanner';
import { useBreakpoints } from './useBreakpoints';
import { useBusy } from './useBusy';

type Tool = ComponentProps<typeof IconButton>;

export interface PageEdits {
  kind: DocKind;
  crop(pageId: string, crop: Crop): Promise<void>;
  /** With no bar, it covers the card numbers that were found. */
  blackOut(pageId: string, bar?: PlacedBar): Promise<void>;
  keepAnyway(pageId: string): Promise<void>;
  rotate(pageId: string): Promise<void>;
  move(pageId: string, index: number): Promise<void>;
  remove(pageId: string): Promise<void>;
  retake(pageId: string): void;
}

interface Props {
  edits: PageEdits;
  page: Page;
  index: number;
  count: number;
  onMoved(index: number): void;
  onCrop(): void;
  onPlaceBar(): void;
}

/** What can be done to a draft's page. */
export function PageTools(props: Props): ReactNode {
  const words = strings().pages;
  const { edits, page, index, count, onMoved, onCrop, onPlaceBar } = props;
  const pageId = page.id;
  const { sideways } = useBreakpoints();
  const [busy, during] = useBusy();
  const [idToDelete, setIdToDelete] = useState<string>();
  const moveTo = (to: number): Pick<Tool, 'disabled' | 'onPress'> => ({
    disabled: busy || to < 0 || to >= count,
    onPress: () => void during(edits.move(pageId, to).then(() => onMoved(to))),
  });

  if (idToDelete === pageId) {
    return (
      <DeleteQuestion
        title={words.deleteTitle(index + 1)}
        body={words.deleteBody}
        confirm={{ label: words.deletePage, onPress: () => void during(edits.remove(pageId)) }}
        onCancel={() => setIdToDelete(undefined)}
      />
    );
  }

  const { scanning } = strings();
  const once = (edit: () => Promise<void>) => (): void => void (busy || during(edit()));
  const original = {
    label: scanning.useOriginal,
    glyph: Undo2,
    onPress: once(() => edits.crop(pageId, 'original')),
  };
  const crop = { label: scanning.crop, glyph: CropGlyph, onPress: () => void (busy || onCrop()) };
  const wasChanged = page.original && !page.original.asTaken;
  const cropping = KINDS[edits.kind].paper ? (wasChanged ? [original, crop] : [crop]) : [];
  const warning =
    page.cardCheck?.result === 'found' && page.cardCheck.boxes.length > 0 ? (
      <CardNumberBanner pageNumber={index + 1} onBlackOut={once(() => edits.blackOut(pageId))} />
    ) : (
      page.unreadable &&
      !page.unreadable.keptAnyway && (
        <UnreadableBanner
          kind={edits.kind}
          flaw={page.unreadable.flaw}
          pageNumber={index + 1}
          onRetake={() => edits.retake(pageId)}
          onKeep={once(() => edits.keepAnyway(pageId))}
        />
      )
    );

  const { rotate, retake, moveEarlier, earlier, moveLater, later } = words;
  const barTool = { glyph: Strikethrough, label: scanning.placeBar, onPress: onPlaceBar };
  const moves: Tool[] = [
    { glyph: ArrowLeft, label: moveEarlier, caption: earlier, ...moveTo(index - 1) },
    { glyph: ArrowRight, label: moveLater, caption: later, ...moveTo(index + 1) },
  ];
  const tools: Tool[] = [
    { glyph: RotateCw, label: rotate, onPress: () => void during(edits.rotate(pageId)) },
    { glyph: Camera, label: retake, onPress: () => edits.retake(pageId) },
    ...(KINDS[edits.kind].paper ? [{ ...barTool, caption: scanning.placeBarCaption }] : []),
    ...(count > 1 ? moves : []),
    {
      glyph: Trash,
      label: strings().delete,
      color: 'failed',
      onPress: () => setIdToDelete(pageId),
    },
  ];
  return (
    <>
      {warning}
      {!sideways && <ActionRow actions={cropping} />}
      <View style={styles.tools}>
        {sideways &&
          cropping.map((tool) => <IconButton key={tool.label} {...tool} caption={tool.label} />)}
        {tools.map((tool) => (
          <IconButton key={tool.label} caption={tool.label} disabled={busy} {...tool} />
        ))}
      </View>
    </>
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
