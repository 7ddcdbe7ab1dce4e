import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftRef } from '../../common/drafts/pages';
import { pageToAskAbout } from '../../common/model/page';
import { space } from '../../common/theme';
import { Column } from '../../components/Screen';
import { UnreadableBanner } from '../../components/UnreadableBanner';
import { useStoredPages } from '../shared/DraftPages';
import { useServices } from '../shared/services';
import { useStorageAlert } from '../shared/useStorageAlert';

interface Props {
  draft: DraftRef;
  onRetake(pageId: string): void;
}

/** Lies over the foot of the live picture, so that it moves neither that nor the shutter. */
export function UnreadableNotice({ draft, onRetake }: Props): ReactNode {
  const { pages } = useServices();
  const alertIfFails = useStorageAlert();
  const stored = useStoredPages(draft.id);
  const index = pageToAskAbout(stored);
  const page = stored[index];
  if (!page?.unreadable) return null;
  return (
    <View style={styles.notice}>
      <Column>
        <UnreadableBanner
          key={page.id}
          kind={draft.kind}
          flaw={page.unreadable.flaw}
          pageNumber={index + 1}
          onRetake={() => onRetake(page.id)}
          onKeep={() => void alertIfFails(pages.keepAnyway(draft.id, page.id))}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', right: 0, bottom: space.s, left: 0 },
});
