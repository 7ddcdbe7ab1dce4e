import type { Strings } from '../english';
import { count } from './grammar';

export const requests: Strings['requests'] = {
  retake: (document) => `La oficina pide otra foto: ${document}`,
  retakePage: (page, document) => `La oficina pide otra foto de la página ${page}: ${document}`,
  note: (askedBy, day, note) => `${askedBy}, ${day}: “${note}”`,
  receiptWanted: (askedBy, day) => `${askedBy} pidió este recibo el ${day}.`,
  kindOff: 'Este tipo de documento está desactivado para usted.',
  start: { retake: 'Repetir', receipt: 'Fotografiarlo' },
  resume: 'Continuar',
  decline: { retake: 'Ya no lo tengo', receipt: 'No lo tengo' },
  title: 'Solicitudes',
  seeAll: (total) => count(total, 'solicitud', 'solicitudes'),
  unsent: (total) => count(total, 'respuesta espera conexión', 'respuestas esperan conexión'),
  declineRetakeTitle: '¿Avisar a la oficina que ya no lo tiene?',
  why: '¿Por qué no?',
  reasons: {
    lost: 'Lo perdí',
    noneGiven: 'No me dieron recibo',
    personal: 'Fue una compra personal',
    alreadySent: 'Ya lo envié',
    notMine: 'El cargo no es mío',
  },
  reasonMissing: 'Elija un motivo.',
  tellOffice: 'Avisar a la oficina',
  declined: 'Respuesta guardada',
  forCharge: (charge) => `Para el cargo: ${charge}`,
  differs: 'El papel no coincide con el cargo',
  difference: (label, read, charged) => `${label}: ${read} en el papel, ${charged} en el banco.`,
  useCharged: (total) => `Usar ${total}`,
};
