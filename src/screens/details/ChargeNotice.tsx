import { useState, type ReactNode } from 'react';
import { formatShortDay } from '../../common/format/time';
import type { Capture } from '../../common/model/capture';
import { findChargeDifferences } from '../../common/model/chargeReceipt';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import type { DraftForm } from './useDraftForm';

/** The user may hold the wrong receipt, or the reading may have missed a tip. Save goes ahead either way. */
export function ChargeNotice({ draft, form }: { draft: Capture; form: DraftForm }): ReactNode {
  const words = strings().requests;
  const [dismissed, setDismissed] = useState<string>();
  const charged = findChargeDifferences(draft);
  const fields = form.formFields.map(({ def }) => def);
  const lines = fields.flatMap(({ key, label, type }) => {
    const show = type === 'date' ? formatShortDay : String;
    const [read, other] = [draft.readValues?.[key], charged[key]];
    return read && other ? words.difference(label, show(read), show(other)) : [];
  });
  const body = lines.join('\n');
  if (!body || body === dismissed) return null;
  const { total } = charged;
  const field = fields.find(({ key }) => key === 'total');
  const take =
    total && field
      ? [{ label: words.useCharged(total), onPress: () => form.pick(field, total) }]
      : [];
  const keep = { label: strings().details.differences.keep, onPress: () => setDismissed(body) };
  return <Banner tone="waiting" title={words.differs} body={body} actions={[...take, keep]} />;
}
