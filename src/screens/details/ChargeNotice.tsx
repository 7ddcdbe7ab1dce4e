import type { ReactNode } from 'react';
import { describeDifferences } from '../../common/format/differences';
import type { Capture } from '../../common/model/capture';
import { findChargeDifferences } from '../../common/model/chargeReceipt';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import type { DraftForm } from './useDraftForm';

/** The user may hold the wrong receipt, or the reading may have missed a tip. Save goes ahead either way. */
export function ChargeNotice({ draft, form }: { draft: Capture; form: DraftForm }): ReactNode {
  const words = strings().requests;
  const charged = findChargeDifferences(draft);
  const lines = describeDifferences(charged, form.formFields);
  if (lines.length === 0) return null;
  const { total } = charged;
  const field = form.formFields.find(({ def }) => def.key === 'total')?.def;
  return (
    <Banner
      tone="waiting"
      title={words.differs}
      body={words.bankHas(lines.join(' · '))}
      actions={
        total && field
          ? [{ label: words.useCharged(total), onPress: () => form.pick(field, total) }]
          : []
      }
    />
  );
}
