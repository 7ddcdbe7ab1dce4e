import { useNavigation } from '@react-navigation/native';
import { pageProblemText } from '../../common/format/pageProblem';
import { unreadableWarning } from '../../common/format/unreadable';
import type { Page } from '../../common/model/capture';
import { strings } from '../../common/strings';
import type { Action } from '../../components/Button';
import type { Question } from '../../components/Dialog';
import type { DraftParams, Navigation } from '../routes';
import { useServices } from '../shared/services';
import { useStorageAlert } from '../shared/useStorageAlert';

interface Options {
  draft: DraftParams;
  ask(question: Question): void;
  /** Tries again, once the user has answered. */
  save(): unknown;
  /** Opens the preview at a page. */
  showPage(index: number): void;
}

type PageQuestions = Record<'cardNumber' | 'unreadable', (index: number) => void>;

/** What Save asks about a page, which is given by its index. */
export function usePageQuestions({ draft, ask, save, showPage }: Options): PageQuestions {
  const navigation = useNavigation<Navigation>();
  const { captures, drafts, pages, platform } = useServices();
  const alertIfFails = useStorageAlert();
  const { id } = draft;

  const retake = (page: Page): Action => ({
    label: strings().details.retakePage,
    onPress: () => navigation.navigate('Capture', { ...draft, retake: page.id }, { pop: true }),
  });

  /** It does not go on to save, so that the user sees what the bar covers. */
  async function blackOut(page: Page, index: number): Promise<void> {
    const [problem] = await pages.blackOut(draft, page.id);
    if (problem) platform.snackbar.show(pageProblemText(problem));
    else showPage(index);
  }

  return {
    cardNumber(index) {
      const page = captures.get(id)?.pages[index];
      if (!page) return;
      const { details, pdfs, scanning } = strings();
      const located = Boolean(page.cardCheck?.boxes?.length);
      const remedies: Action[] = located
        ? [
            { label: scanning.blackOut, onPress: () => void blackOut(page, index) },
            { ...retake(page), look: 'secondary' },
          ]
        : page.pdf
          ? []
          : [retake(page)];
      ask({
        title: page.pdf ? pdfs.cardTitle : details.cardOnPageTitle(index + 1),
        body: page.pdf ? pdfs.cardBody : located ? scanning.blackOutBody : details.cardOnPageBody,
        actions: [
          ...remedies,
          {
            label: page.pdf ? pdfs.remove : strings().pages.deletePage,
            look: 'destructive',
            onPress: () => void alertIfFails(pages.remove(id, page.id)),
          },
          {
            label: details.notACard,
            look: 'secondary',
            onPress: () => void alertIfFails(drafts.acceptPage(id, page.id).then(save)),
          },
        ],
      });
    },

    unreadable(index) {
      const page = captures.get(id)?.pages[index];
      if (!page?.unreadable) return;
      ask({
        ...unreadableWarning(draft.kind, page.unreadable.flaw, index + 1),
        actions: [
          retake(page),
          {
            label: strings().scanning.keepAnyway,
            look: 'secondary',
            onPress: () => void alertIfFails(pages.keepAnyway(id, page.id).then(save)),
          },
        ],
      });
    },
  };
}
