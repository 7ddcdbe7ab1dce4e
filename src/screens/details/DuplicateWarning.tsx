import type { ReactNode } from 'react';
import type { FieldValues } from '../../common/model/docTypes';
import type { Capture } from '../../common/model/capture';
import { KINDS } from '../../common/model/kinds';
import { formatMoment } from '../../common/format/time';
import { findDuplicate } from '../../common/queries/duplicates';
import { strings, type Strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import { Copy } from '../../components/icons';
import { useBreakpoints } from '../../components/useBreakpoints';
import { useOwnCaptures } from '../shared/services';

const words = (): Strings['details'] => strings().details;

interface Props {
  draft: Capture;
  values: FieldValues;
  today: string;
}

/** A likely duplicate never blocks Save: two equal fill-ups in a day do happen. */
export function DuplicateWarning({ draft, values, today }: Props): ReactNode {
  const duplicate = findDuplicate(useOwnCaptures(), draft, values);
  const { cramped } = useBreakpoints();
  const rule = KINDS[draft.kind].duplicate;
  if (!duplicate || !rule) return null;
  const same = words()[rule.warning];
  return (
    <Banner
      tone="waiting"
      glyph={Copy}
      title={words().duplicate}
      body={cramped ? undefined : same(formatMoment(duplicate.createdAt, today))}
    />
  );
}
