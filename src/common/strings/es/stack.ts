import type { DocKind } from '../../model/docTypes';
import type { Strings } from '../english';
import { count } from './grammar';

const PAPERS: Record<DocKind, string> = {
  job_photo: 'fotos distintas',
  cc_receipt: 'recibos distintos',
  ap_receiver: 'remisiones distintas',
  ap_invoice: 'facturas distintas',
};

export const stack: Strings['stack'] = {
  title: (papers, kind) => `¿Son ${papers} ${PAPERS[kind]}?`,
  body: 'Revisará y guardará un documento a la vez.',
  split: 'Sí, separar',
  keepAsOne: 'No, es uno solo',
  place: (kind, place, all) => `${kind} ${place} de ${all}`,
  notSent: (papers) =>
    `Parecen ser ${papers} documentos distintos. Toque Editar para separarlos o enviarlos como uno solo.`,
  twoReceiptsTitle: 'Dos recibos en una foto',
  twoReceiptsBody: 'Toque la foto para recortarla o repetirla. Tome el otro recibo aparte.',
  pdfsLeftOut: (files) => `Máximo 20 a la vez. ${count(files, 'PDF quedó', 'PDF quedaron')} fuera.`,
  pdfNotOpened: (name) => `No se pudo abrir ${name}. Si está en la nube, descárguelo primero.`,
  goOn: (files) => `Seguir con ${files} PDF`,
};
