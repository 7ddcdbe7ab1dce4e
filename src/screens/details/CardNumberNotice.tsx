import type { ReactNode } from 'react';
import type { Capture } from '../../common/model/capture';
import { pageWithCardNumber } from '../../common/model/page';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import { CreditCard } from '../../components/icons';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';

/** Tells of a card number as soon as it is found. Save then asks what to do about it. */
export function CardNumberNotice({ draft }: { draft: Capture }): ReactNode {
  const { cramped } = useBreakpoints();
  const { scanning } = strings();
  const index = pageWithCardNumber(draft);
  const page = draft.pages[index];
  if (!page) return null;
  const title = page.pdf ? scanning.cardInPdf : scanning.cardOnPage(index + 1);
  // On a small phone a banner and the keyboard would leave no room for a field.
  if (cramped)
    return (
      <Text role="alert" variant="label" color="failed" centered>
        {title}
      </Text>
    );
  const body = page.pdf ? undefined : scanning.tapToBlackOut;
  return <Banner tone="failed" glyph={CreditCard} title={title} body={body} />;
}
