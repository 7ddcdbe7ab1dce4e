import type { ReactNode } from 'react';
import { strings } from '../common/strings';
import { Banner } from './Banner';
import { Button } from './Button';
import { CreditCard } from './icons';
import { useAnnouncement } from './useAnnouncement';
import { useBreakpoints } from './useBreakpoints';

interface Props {
  pageNumber: number;
  onBlackOut(): void;
}

/** Where height is short the button stands alone, so that the page can still be seen. */
export function CardNumberBanner({ pageNumber, onBlackOut }: Props): ReactNode {
  const { cramped } = useBreakpoints();
  const { details, scanning } = strings();
  const title = details.cardOnPageTitle(pageNumber);
  const action = { label: scanning.blackOut, onPress: onBlackOut };
  useAnnouncement(cramped ? title : undefined);
  return cramped ? (
    <Button {...action} glyph={CreditCard} look="alarming" compact />
  ) : (
    <Banner
      tone="failed"
      glyph={CreditCard}
      title={title}
      actions={[{ ...action, look: 'primary' }]}
    />
  );
}
