import type { DocKind } from '../common/model/docTypes';
import type { Glyph } from './Icon';
import { FileText, HardHat, Receipt, Truck } from './icons';

export const KIND_GLYPHS: Record<DocKind, Glyph> = {
  job_photo: HardHat,
  cc_receipt: Receipt,
  ap_receiver: Truck,
  ap_invoice: FileText,
};
