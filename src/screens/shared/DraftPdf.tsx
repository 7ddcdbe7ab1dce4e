import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Page } from '../../common/model/capture';
import { strings } from '../../common/strings';
import { space } from '../../common/theme';
import { Thumbnail } from '../../components/PagePicture';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useServices } from './services';

/** Stands in for the page strip of a draft that holds a PDF. */
export function DraftPdf({ page, onPress }: { page: Page; onPress(): void }): ReactNode {
  const { platform } = useServices();
  const pageCount = page.pdf?.pageCount;

  return (
    <Tappable onPress={onPress} style={styles.file}>
      <Thumbnail name={page.thumbnailName} open={platform.files.open} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {page.pdf?.name}
        </Text>
        {page.damaged ? (
          <Text variant="secondary" color="failed">
            {strings().pdfs.damagedHere}
          </Text>
        ) : page.pdf?.isPlaceholder ? (
          <Text variant="secondary" color="waiting">
            {strings().pdfs.placeholder}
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
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.xs },
  words: { flex: 1 },
});
