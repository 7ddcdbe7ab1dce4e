import type { ReactNode } from 'react';
import type { Capture } from '../../common/model/capture';
import { strings, type Strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import { SuggestedMark } from '../../components/Field';
import { Group } from '../../components/Group';
import { ChoiceRow } from '../../components/Row';
import { useBreakpoints } from '../../components/useBreakpoints';

const words = (): Strings['refund'] => strings().refund;

interface SwitchProps {
  draft: Capture | undefined;
  onChange(refund: boolean): void;
}

export function RefundSwitch({ draft, onChange }: SwitchProps): ReactNode {
  const checked = draft?.refund ?? false;
  return (
    <Group>
      <ChoiceRow
        role="switch"
        title={words().label}
        detail={checked ? words().hint : undefined}
        checked={checked}
        onPress={() => onChange(!checked)}
      >
        {draft?.refundSuggested && <SuggestedMark />}
      </ChoiceRow>
    </Group>
  );
}

/** For an amount that was typed with a minus. */
export function RefundOffer({ onAccept }: { onAccept(): void }): ReactNode {
  const { cramped } = useBreakpoints();
  return (
    <Banner
      tone="waiting"
      title={words().offerTitle}
      body={cramped ? undefined : words().offerBody}
      actions={[{ label: words().accept, onPress: onAccept }]}
    />
  );
}

/** Beside Save, since the switch may be out of view. */
export function RefundNotice(): ReactNode {
  return <Banner tone="waiting" title={words().suggested} />;
}
