import { describeDifferences } from '../../common/format/differences';
import type { DocKind, FieldDef } from '../../common/model/docTypes';
import { strings } from '../../common/strings';
import type { Question } from '../../components/Dialog';
import type { DraftForm } from './useDraftForm';

// Each is put in the footer as soon as it comes up, and in a dialog when the user goes on regardless.
// `goOn` follows an answer that was stored.

const doNothing = (): void => undefined;
const follow = (storing: Promise<boolean>, goOn: () => void): void =>
  void storing.then((stored) => stored && goOn());

export function askAboutCard(
  form: DraftForm,
  field: FieldDef,
  { afterVouching = doNothing, afterMasking = doNothing } = {},
): Question {
  const words = strings().details;
  return {
    title: words.cardInFieldTitle,
    body: words.cardInFieldBody(field.label),
    actions: [
      { label: words.notACard, onPress: () => follow(form.vouchFor(field), afterVouching) },
      {
        label: words.keepLastFour,
        look: 'secondary',
        onPress: () => follow(form.maskCards(field), afterMasking),
      },
    ],
    cancelLabel: words.changeIt,
  };
}

export function askAboutDifferences(
  form: DraftForm,
  separator: string,
  goOn = doNothing,
): Question {
  const words = strings().details.differences;
  return {
    title: words.title,
    body: describeDifferences(form.getDifferences(), form.formFields).join(separator),
    actions: [
      { label: words.take, onPress: form.takeNewReading },
      { label: words.keep, look: 'secondary', onPress: () => follow(form.keepOwnValues(), goOn) },
    ],
  };
}

export function askAboutUnreadPaper(form: DraftForm, goOn: () => void): Question {
  const words = strings().details.differences;
  return {
    title: words.unreadTitle,
    body: words.unreadBody,
    actions: [{ label: words.stillRight, onPress: () => follow(form.keepOwnValues(), goOn) }],
    cancelLabel: words.check,
  };
}

export function askAboutStack(form: DraftForm, kind: DocKind): Question {
  const words = strings().stack;
  return {
    title: words.title(form.countSeparatePapers(), kind),
    body: words.body,
    actions: [
      { label: words.split, onPress: form.split },
      { label: words.keepAsOne, look: 'secondary', onPress: form.keepAsOne },
    ],
  };
}
