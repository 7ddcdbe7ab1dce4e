import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DraftRef } from '../../common/drafts/pages';
import type { ImportedPdf } from '../../common/drafts/stacks';
import { describeRefusedPdfs } from '../../common/format/pdfImport';
import { KINDS } from '../../common/model/kinds';
import { strings } from '../../common/strings';
import { Button, type Action } from '../../components/Button';
import { FileUp } from '../../components/icons';
import { useBusy } from '../../components/useBusy';
import type { Navigation } from '../routes';
import { usePageCount } from '../shared/DraftPages';
import { openFromHome } from '../shared/openFromHome';
import { useServices } from '../shared/services';

interface Props {
  draft: DraftRef;
  hasPdf: boolean;
  tell(title: string, body: string, actions?: Action[]): void;
}

/** Each PDF is a whole document, so the first one's form opens as soon as they are stored. */
export function ImportPdfButton({ draft, hasPdf, tell }: Props): ReactNode {
  const { captures, platform, stacks } = useServices();
  const words = strings().pdfs;
  const navigation = useNavigation<Navigation>();
  const count = usePageCount(draft.id);
  const [busy, during] = useBusy();
  if (!KINDS[draft.kind].paper || (count > 0 && !hasPdf && !busy)) return null;

  const refuse = (body: string): void => tell(words.refusedTitle, body);

  function open({ id }: ImportedPdf): void {
    if (!navigation.isFocused()) return;
    if (id === draft.id) navigation.navigate('Details', draft, { pop: true });
    else openFromHome(navigation, { id, kind: draft.kind });
  }

  async function importPdfs(): Promise<void> {
    // A replacement, a new version and an answer to the office are one file.
    const { routing, corrects, request } = captures.get(draft.id) ?? {};
    const files = await platform.pdfs?.pick({
      multiple: !hasPdf && !(routing ?? corrects ?? request),
    });
    if (!files?.length) return;
    const imported = await during(stacks.importPdfs(draft, files));
    const added = imported.filter(({ outcome }) => outcome === 'added');
    const refusals = describeRefusedPdfs(imported).join('\n\n');
    const [first] = added;
    if (!first) return refusals ? refuse(refusals) : undefined;
    if (!refusals) return open(first);
    const goOn = { label: strings().stack.goOn(added.length), onPress: () => open(first) };
    tell(strings().capture.leftOutTitle, refusals, [goOn]);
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
      onPress={() => void importPdfs().catch(failed)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
