import type { Strings } from '../english';
import * as account from './account';
import * as capturing from './capturing';
import * as form from './form';
import { at } from './grammar';
import * as problems from './problems';
import { requests } from './requests';
import * as sending from './sending';
import { stack } from './stack';

/** Spanish for crews in the US and Latin America, with "usted". Model-written and unreviewed. */
export const spanish: Strings = {
  appName: 'Field Capture',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  confirm: 'Confirmar',
  delete: 'Borrar',
  loading: 'Cargando',
  ok: 'Aceptar',
  tryAgain: 'Reintentar',
  cannotStart: 'La app no pudo iniciar',
  shareDiagnostics: 'Compartir diagnóstico',
  crashed: {
    title: 'Algo salió mal',
    body: 'Sus documentos y borradores siguen en este dispositivo, y el envío continúa. Si vuelve a pasar, comparta el diagnóstico con su administrador.',
    restart: 'Continuar',
  },
  kinds: {
    job_photo: 'Foto de obra',
    cc_receipt: 'Recibo',
    ap_receiver: 'Remisión',
    ap_invoice: 'Factura',
  },
  summary: {
    job: (jobNumber) => `Obra ${jobNumber}`,
    po: (poNumber) => `OC ${poNumber}`,
    invoice: (invoiceNumber) => `Núm. ${invoiceNumber}`,
    untitled: 'Aún sin datos',
  },
  time: {
    today: 'Hoy',
    yesterday: 'Ayer',
    todayAt: (time) => `hoy ${at(time)}`,
    yesterdayAt: (time) => `ayer ${at(time)}`,
    dayAt: (day, time) => `el ${day} ${at(time)}`,
  },
  otherTab: {
    title: 'Abierta en otra pestaña',
    body: 'La app funciona en una sola pestaña, para que nada se envíe dos veces. Su trabajo está a salvo.',
    useHere: 'Usar aquí',
  },
  defaultLabels: {
    'Job number': 'Número de obra',
    Note: 'Nota',
    Date: 'Fecha',
    Merchant: 'Comercio',
    Total: 'Total',
    Tax: 'Impuesto',
    'Card last 4 digits': 'Últimos 4 de la tarjeta',
    Vendor: 'Proveedor',
    'PO number': 'Orden de compra',
    'Received date': 'Fecha de recepción',
    'Invoice number': 'Número de factura',
    Amount: 'Monto',
  },
  numberNotKept: '[número no guardado]',
  storedFailure: (text) => `No se pudo enviar. Mensaje en inglés: “${text}”`,
  serverDetail: (detail) => `Mensaje del servidor, en inglés: “${detail}”`,
  ...account,
  ...capturing,
  ...form,
  ...problems,
  ...sending,
  requests,
  stack,
};
