import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { Question } from '../../components/Dialog';
import { askAboutCard } from './formQuestions';
import type { DraftForm } from './useDraftForm';

/** A number that looks like a card is only on the screen, so the screen stays until it is answered for. */
export function useAskBeforeLeaving(form: DraftForm, ask: (question: Question) => void): void {
  const navigation = useNavigation();

  function leave(action: NavigationAction): void {
    const [field] = form.findCardFields();
    // A phone shows no dialog for a covered screen.
    if (!field || !navigation.isFocused()) return navigation.dispatch(action);
    const goOn = (): void => leave(action);
    ask(askAboutCard(form, field, { afterVouching: goOn, afterMasking: goOn }));
  }

  usePreventRemove(form.findCardFields().length > 0, ({ data }) => leave(data.action));
}
