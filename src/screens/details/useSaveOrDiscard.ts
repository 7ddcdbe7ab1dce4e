import { useNavigation } from '@react-navigation/native';
import { withTranslatedLabel } from '../../common/format/translate';
import { listRestOfStack } from '../../common/model/stack';
import { strings } from '../../common/strings';
import type { Question } from '../../components/Dialog';
import { useBusy } from '../../components/useBusy';
import type { DraftParams, Navigation } from '../routes';
import { useServices } from '../shared/services';
import { useStorageAlert } from '../shared/useStorageAlert';
import {
  askAboutCard,
  askAboutDifferences,
  askAboutStack,
  askAboutUnreadPaper,
} from './formQuestions';
import { usePageQuestions } from './usePageQuestions';
import type { DraftForm } from './useDraftForm';
import type { FieldFocus } from './useFieldFocus';

interface Options {
  draft: DraftParams;
  form: DraftForm;
  focus: FieldFocus;
  ask(question: Question): void;
  setProblem(message: string | undefined): void;
  showPage(index: number): void;
  leave(): void;
}

interface SaveOrDiscard {
  saving: boolean;
  discarding: boolean;
  save(): void;
  discard(): void;
}

/** Save and Discard, with the dialogs that ask about card numbers and confirm a discard. */
export function useSaveOrDiscard(options: Options): SaveOrDiscard {
  const { draft, form, focus, ask, setProblem, showPage, leave } = options;
  const alertIfFails = useStorageAlert(setProblem);
  const navigation = useNavigation<Navigation>();
  const { captures, outbox, pages, platform } = useServices();
  const words = strings().details;
  const [saving, whileSaving] = useBusy();
  const [discarding, whileDiscarding] = useBusy();
  const askAbout = usePageQuestions({ draft, ask, save, showPage });
  const { id } = draft;

  const saveAgain = (): void => void save();

  async function save(): Promise<void> {
    setProblem(undefined);
    const { all } = captures.state.getState();
    const hasNext = listRestOfStack(all, all.get(id) ?? { id }).length > 0;
    const result = await whileSaving(form.save());
    switch (result?.outcome) {
      case 'saved':
        // `useOpenDraft` has already left. The snackbar would cover the next form's title or Save.
        return hasNext ? undefined : platform.snackbar.show(words.saved);
      case 'separatePapers':
        return ask(askAboutStack(form, draft.kind));
      case 'unchanged':
        platform.snackbar.show(strings().correction.unchanged);
        return navigation.goBack();
      case 'invalid':
        return focus.jumpTo(Object.keys(result.errors)[0] ?? '');
      case 'cardInField':
        return ask(
          askAboutCard(form, withTranslatedLabel(result.field), { afterVouching: saveAgain }),
        );
      case 'readsDifferently':
        return ask(askAboutDifferences(form, '\n', saveAgain));
      case 'newPaperUnread':
        return ask(askAboutUnreadPaper(form, saveAgain));
      case 'cardOnPage':
        return askAbout.cardNumber(result.pageIndex);
      case 'unreadablePage':
        return askAbout.unreadable(result.pageIndex);
      case 'noPages':
        return setProblem(strings().pageProblems.noPages);
      case 'kindUnavailable':
        return setProblem(words.kindOffTitle);
      case undefined:
        return undefined;
    }
  }

  async function discard(): Promise<void> {
    // A pending page would store the draft again after its deletion.
    await pages.settled(id);
    const result = await alertIfFails(outbox.delete(id));
    if (!result) return;
    if (result === 'alreadySent') platform.snackbar.show(strings().outbox.results[result]);
    leave();
  }

  function askToDiscard(): void {
    const { discardTitle: title, discardBody: body, discardDraft: label } = words;
    const onPress = (): void => void whileDiscarding(discard());
    ask({ title, body, actions: [{ label, look: 'destructive', onPress }] });
  }

  return { saving, discarding, save: saveAgain, discard: askToDiscard };
}
