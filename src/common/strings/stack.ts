import type { DocKind } from '../model/docTypes';
import { count } from './count';

const PAPERS: Record<DocKind, string> = {
  job_photo: 'photos',
  cc_receipt: 'receipts',
  ap_receiver: 'tickets',
  ap_invoice: 'invoices',
};

export const stack = {
  title: (papers: number, kind: DocKind): string => `${papers} separate ${PAPERS[kind]}?`,
  body: 'You check and save them one by one.',
  split: 'Yes, separate',
  keepAsOne: 'No, one document',
  place: (kind: string, place: number, all: number): string => `${kind} ${place} of ${all}`,
  notSent: (papers: number): string =>
    `This seems to be ${papers} separate documents. Edit it to separate them, or to send it as one.`,
  twoReceiptsTitle: 'Two receipts in one photo',
  twoReceiptsBody: 'Tap the photo to crop or retake it. Take the other receipt by itself.',
  pdfsLeftOut: (files: number): string => `Maximum 20 at a time. ${count(files, 'PDF')} left out.`,
  pdfNotOpened: (name: string): string =>
    `${name} could not be opened. If it is stored online, download it first.`,
  goOn: (files: number): string => `Go on with ${count(files, 'PDF')}`,
} as const;
