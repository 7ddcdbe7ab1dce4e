import type { ReactNode } from 'react';
import type { FieldValues } from '../../common/model/docTypes';
import type { Capture } from '../../common/model/capture';
import { KINDS } from '../../common/model/kinds';
import { formatMoment } from '../../common/format/time';
import { findDuplicate } from '../../common/queries/duplicates';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import { Copy } from '../../components/icons';
import { useOwnCaptures } from '../shared/services';

interface Props {
  draft: Capture;
  values: FieldValues;
  today: string;
}

/** A likely duplicate never blocks Save: two equal fill-ups in a day do happen. */
export function DuplicateWarning({ draft, values, today }: Props): ReactNode {
  const duplicate = findDuplicate(useOwnCaptures(), draft, values);
  if (!duplicate) return null;
  const { details, duplicates } = strings();
  const rule = KINDS[draft.kind].duplicate;
  const same = {
    values: rule && details[rule.warning],
    reading: duplicates.sameReading,
    file: duplicates.sameFile,
    picture: duplicates.samePicture,
  }[duplicate.by];
  const hint = same?.(formatMoment(duplicate.of.createdAt, today));
  return <Banner tone="waiting" glyph={Copy} title={details.duplicate} hint={hint} />;
}
