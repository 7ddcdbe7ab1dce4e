import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftRef } from '../../common/drafts/pages';
import type { Page } from '../../common/model/capture';
import { strings, type Strings } from '../../common/strings';
import { space } from '../../common/theme';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Trash } from '../../components/icons';
import { Thumbnail } from '../../components/PagePicture';
import { PdfPreview } from '../../components/PdfPreview';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useServices } from './services';
import { useStorageAlert } from './useStorageAlert';
import { useOverlayExit } from './useOverlayExit';

const words = (): Strings['pdfs'] => strings().pdfs;

function RemoveTool({ onRemove }: { onRemove(): void }): ReactNode {
  const [asking, setAsking] = useState(false);
  if (!asking) {
    return (
      <Button
        label={words().remove}
        glyph={Trash}
        look="destructive"
        compact
        onPress={() => setAsking(true)}
      />
    );
  }
  return (
    <Banner
      tone="failed"
      glyph={Trash}
      title={words().removeTitle}
      body={words().removeBody}
      actions={[
        { label: words().remove, look: 'alarming', onPress: onRemove },
        { label: strings().cancel, onPress: () => setAsking(false) },
      ]}
    />
  );
}

interface Props {
  draft: DraftRef;
  page: Page;
  onPreview?(open: boolean): void;
}

/** Stands in for the page strip of a draft that holds a PDF. */
export function DraftPdf({ draft, page, onPreview }: Props): ReactNode {
  const { pages, platform } = useServices();
  const alertIfFails = useStorageAlert();
  const [previewing, setPreviewing] = useState(false);
  const close = (): void => setPreviewing(false);
  useOverlayExit(previewing, close);
  useEffect(() => {
    onPreview?.(previewing);
    return () => onPreview?.(false);
  }, [onPreview, previewing]);
  const pageCount = page.pdf?.pageCount;

  return (
    <>
      <Tappable onPress={() => setPreviewing(true)} style={styles.file}>
        <Thumbnail name={page.thumbnailName} open={platform.files.open} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {page.pdf?.name}
          </Text>
          {page.damaged ? (
            <Text variant="secondary" color="failed">
              {words().damagedHere}
            </Text>
          ) : (
            pageCount !== undefined && (
              <Text variant="secondary" color="secondary" numberOfLines={1}>
                {strings().pages.count(pageCount)}
              </Text>
            )
          )}
        </View>
      </Tappable>
      {previewing && (
        <PdfPreview page={page} platform={platform} onClose={close}>
          <RemoveTool onRemove={() => void alertIfFails(pages.remove(draft.id, page.id))} />
        </PdfPreview>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.xs },
  words: { flex: 1 },
});
