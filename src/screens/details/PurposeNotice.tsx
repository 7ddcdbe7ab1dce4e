import type { ReactNode } from 'react';
import { remindOfRequest } from '../../common/format/requests';
import type { Capture } from '../../common/model/capture';
import { holdsOnlyPart, listNewPages } from '../../common/model/correction';
import { findAskedPage } from '../../common/model/request';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';

interface Props {
  draft: Capture;
  hasPages: boolean;
}

/** What becomes of the office's pages. */
function describePages({ draft, hasPages }: Props): string | undefined {
  const words = strings().correction;
  const { corrects, pages, request } = draft;
  if (!corrects) return undefined;
  const askedPage = findAskedPage(request);
  if (holdsOnlyPart(draft)) return askedPage ? words.replacesPage(askedPage) : words.keepsPages;
  if (!hasPages) return words.needsPages;
  return listNewPages(draft).length === pages.length ? words.replacesPages : undefined;
}

/** Says what the draft answers or corrects. */
export function PurposeNotice(props: Props): ReactNode {
  const { request, corrects } = props.draft;
  const title = request
    ? remindOfRequest(request)
    : corrects && strings().details.corrects(corrects);
  return title ? <Banner tone="neutral" title={title} body={describePages(props)} /> : null;
}
