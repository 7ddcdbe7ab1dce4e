import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DraftRef } from '../../common/drafts/pages';
import { KINDS } from '../../common/model/kinds';
import { strings } from '../../common/strings';
import { Button } from '../../components/Button';
import { FileUp } from '../../components/icons';
import { useBusy } from '../../components/useBusy';
import type { Navigation } from '../routes';
import { usePageCount } from '../shared/DraftPages';
import { useServices } from '../shared/services';

interface Props {
  draft: DraftRef;
  hasPdf: boolean;
  tell(title: string, body: string): void;
}

/** A PDF is a whole document, so the form opens as soon as it is stored. */
export function ImportPdfButton({ draft, hasPdf, tell }: Props): ReactNode {
  const { pages, platform } = useServices();
  const words = strings().pdfs;
  const navigation = useNavigation<Navigation>();
  const count = usePageCount(draft.id);
  const [busy, during] = useBusy();
  if (!KINDS[draft.kind].paper || (count > 0 && !hasPdf && !busy)) return null;

  const refuse = (body: string): void => tell(words.refusedTitle, body);

  async function importPdf(): Promise<void> {
    const file = await platform.pdfs?.pick();
    if (!file) return;
    const outcome = await during(pages.importPdf(draft, file));
    if (outcome === 'added') {
      if (navigation.isFocused()) navigation.navigate('Details', draft, { pop: true });
    } else if (outcome === 'writeFailed') refuse(strings().storageProblems.writeFailed);
    else if (outcome !== 'draftGone') refuse(words.problems[outcome](file.name));
  }

  function failed(error: unknown): void {
    platform.log.error('PDF import failed', error);
    refuse(words.notPicked);
  }

  return (
    <Button
      label={hasPdf ? words.replace : words.import}
      glyph={FileUp}
      look="secondary"
      compact
      busy={busy}
      onPress={() => void importPdf().catch(failed)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
