import type { ReactNode } from 'react';
import { remindOfRequest } from '../../common/format/requests';
import type { Capture } from '../../common/model/capture';
import { holdsPdf } from '../../common/model/page';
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
  const { corrects, keptPages, pages, request } = draft;
  if (!corrects) return undefined;
  if (keptPages && holdsPdf(pages)) return words.replacesPages;
  const askedPage = findAskedPage(request);
  if (keptPages) return askedPage ? words.replacesPage(askedPage) : words.keepsPages;
  if (!hasPages) return words.needsPages;
  return request && words.replacesPages;
}

/** Says what the draft answers or corrects. */
export function PurposeNotice(props: Props): ReactNode {
  const { request, corrects } = props.draft;
  const title = request
    ? remindOfRequest(request)
    : corrects && strings().details.corrects(corrects);
  return title ? <Banner tone="neutral" title={title} body={describePages(props)} /> : null;
}
