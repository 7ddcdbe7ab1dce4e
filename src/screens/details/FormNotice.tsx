import { useEffect, type ReactNode } from 'react';
import { hasDifferences } from '../../common/drafts/differences';
import { KINDS } from '../../common/model/kinds';
import { Banner } from '../../components/Banner';
import type { Action } from '../../components/Button';
import type { Question } from '../../components/Dialog';
import { useBreakpoints } from '../../components/useBreakpoints';
import { strings } from '../../common/strings';
import { CardNumberNotice } from './CardNumberNotice';
import { ChargeNotice } from './ChargeNotice';
import { DuplicateWarning } from './DuplicateWarning';
import { askAboutCard, askAboutDifferences, askAboutStack } from './formQuestions';
import type { DraftForm } from './useDraftForm';
import type { FieldFocus } from './useFieldFocus';

interface Props {
  form: DraftForm;
  focus: FieldFocus;
  today: string;
  /** A dialog is open, which may be asking the same. */
  isAsking: boolean;
}

/** A dialog's answers, in the looks of a banner's buttons. */
const listAnswers = ({ actions = [] }: Question): Action[] =>
  actions.map(({ label, onPress }) => ({ label, onPress }));

/**
 * What the form has to ask or tell, above Save, where it moves no field. A field that is left gets
 * no dialog: the tap that leaves it often opens a picker, over which iOS shows none.
 */
export function FormNotice({ form, focus, today, isAsking }: Props): ReactNode {
  const { largeText, cramped } = useBreakpoints();
  const { stored, cardFieldLeft } = form;
  const differs = stored?.state === 'draft' && hasDifferences(stored);
  const acceptRefund = stored && KINDS[stored.kind].refundable && form.acceptRefund;
  const isStack = form.countSeparatePapers() > 0;
  // A question would cover the field that is being typed in.
  const mayCover = Boolean(cardFieldLeft ?? (isStack || differs || (cramped && acceptRefund)));
  useEffect(() => {
    if (mayCover) focus.showFocused();
  }, [focus, mayCover]);

  if (!stored) return null;
  const urgent = cardFieldLeft
    ? askAboutCard(form, cardFieldLeft)
    : isStack && askAboutStack(form, stored.kind);
  if (urgent && !isAsking) {
    const { title, body } = urgent;
    return <Banner tone="waiting" title={title} hint={body} actions={listAnswers(urgent)} />;
  }
  const { refund, stack } = strings();
  if (acceptRefund) {
    const actions = [{ label: refund.accept, onPress: acceptRefund }];
    return (
      <Banner tone="waiting" title={refund.offerTitle} hint={refund.offerBody} actions={actions} />
    );
  }
  if (differs && !isAsking) {
    const question = askAboutDifferences(form, ' · ');
    return <Banner tone="waiting" {...question} actions={listAnswers(question)} />;
  }
  return (
    <>
      <CardNumberNotice draft={stored} />
      <ChargeNotice draft={stored} form={form} />
      {stored.showsTwoReceipts && (
        <Banner tone="waiting" title={stack.twoReceiptsTitle} hint={stack.twoReceiptsBody} />
      )}
      {stored.refundSuggested && !largeText && <Banner tone="waiting" title={refund.suggested} />}
      <DuplicateWarning draft={stored} values={form.values} today={today} />
    </>
  );
}
