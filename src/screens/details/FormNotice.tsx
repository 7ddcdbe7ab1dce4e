import { useEffect, type ReactNode } from 'react';
import { hasDifferences } from '../../common/drafts/differences';
import { KINDS } from '../../common/model/kinds';
import { Banner } from '../../components/Banner';
import type { Question } from '../../components/Dialog';
import { useBreakpoints } from '../../components/useBreakpoints';
import { CardNumberNotice } from './CardNumberNotice';
import { DuplicateWarning } from './DuplicateWarning';
import { askAboutCard, askAboutDifferences } from './formQuestions';
import { RefundNotice, RefundOffer } from './Refund';
import type { DraftForm } from './useDraftForm';
import type { FieldFocus } from './useFieldFocus';

interface Props {
  form: DraftForm;
  focus: FieldFocus;
  today: string;
  /** A dialog is open, which may be asking the same. */
  isAsking: boolean;
}

function QuestionBanner({
  title,
  body,
  actions = [],
}: Omit<Question, 'body'> & { body?: string }): ReactNode {
  const raised = actions.map(({ label, onPress }) => ({ label, onPress }));
  return <Banner tone="waiting" title={title} body={body} actions={raised} />;
}

/**
 * What the form has to ask or tell, above Save, where it moves no field. A field that is left gets
 * no dialog: the tap that leaves it often opens a picker, over which iOS shows none.
 */
export function FormNotice({ form, focus, today, isAsking }: Props): ReactNode {
  const { largeText, cramped } = useBreakpoints();
  const { stored, cardFieldLeft } = form;
  const differs = stored?.state === 'draft' && hasDifferences(stored);
  const acceptRefund = stored && KINDS[stored.kind].refundable && form.acceptRefund;
  // A question would cover the field that is being typed in.
  const mayCover = Boolean(cardFieldLeft ?? (differs || (cramped && acceptRefund)));
  useEffect(() => {
    if (mayCover) focus.showFocused();
  }, [focus, mayCover]);

  if (!stored) return null;
  if (cardFieldLeft && !isAsking) {
    const question = askAboutCard(form, cardFieldLeft);
    return <QuestionBanner {...question} body={cramped ? undefined : question.body} />;
  }
  if (acceptRefund) return <RefundOffer onAccept={acceptRefund} />;
  if (differs && !isAsking) return <QuestionBanner {...askAboutDifferences(form, ' · ')} />;
  return (
    <>
      <CardNumberNotice draft={stored} />
      {stored.refundSuggested && !largeText && <RefundNotice />}
      <DuplicateWarning draft={stored} values={form.values} today={today} />
    </>
  );
}
