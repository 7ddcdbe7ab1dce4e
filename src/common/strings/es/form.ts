import type { Strings } from '../english';
import { count, from, withFullStop } from './grammar';

const asOneFrom =
  (sameness: string) =>
  (when: string): string =>
    withFullStop(`${sameness} que un documento ${from(when)}`);

export const details: Strings['details'] = {
  title: (kind) => `Datos de ${kind.toLowerCase()}`,
  addPage: 'Agregar página',
  reading: 'Leyendo…',
  checkRead: 'Revise lo leído',
  confirmAll: 'Confirmar',
  save: 'Guardar',
  saved: 'Guardado en la bandeja',
  discard: 'Descartar',
  discardTitle: '¿Descartar este borrador?',
  discardBody: 'Sus páginas y datos se borran de este dispositivo. No se puede deshacer.',
  discardDraft: 'Descartar borrador',
  duplicate: 'Posible duplicado',
  sameReceipt: asOneFrom('Mismo comercio, fecha y total'),
  sameInvoice: asOneFrom('Mismo proveedor y número de factura'),
  corrects: (serverDocId) => `Va como corrección de ${serverDocId}`,
  inDoubtTitle: 'Aún puede llegar una versión anterior',
  inDoubtBody: 'Si llega, la Bandeja se lo dice y puede enviar esta como corrección.',
  kindOffTitle: 'Este tipo de documento está desactivado',
  kindOffBody: 'Su borrador se conserva. Pida a su administrador que lo active en su cuenta.',
  cardWithheld: 'Parece una tarjeta. ¿Lo es?',
  cardInFieldTitle: '¿Es un número de tarjeta?',
  cardInFieldBody: (label) =>
    `Lo escrito en “${label}” parece un número de tarjeta completo, y esos nunca se guardan.`,
  keepLastFour: 'Dejar solo los últimos 4',
  changeIt: 'Cambiarlo',
  notACard: 'No es de una tarjeta',
  cardOnPageTitle: (page) => `La página ${page} parece mostrar un número de tarjeta completo`,
  cardOnPageBody: 'Tape el número y repita la foto, o borre la página.',
  retakePage: 'Repetir página',
  differences: {
    title: 'Ahora el papel dice otra cosa',
    blank: 'en blanco',
    noRefund: 'No es un reembolso',
    take: 'Usar esto',
    keep: 'Dejar lo mío',
    unreadTitle: 'El papel nuevo no se ha leído',
    unreadBody: 'Estos datos se escribieron antes de cambiar las páginas.',
    stillRight: 'Siguen bien',
    check: 'Revisarlos',
  },
};

export const field: Strings['field'] = {
  suggested: 'sugerido',
  optional: 'opcional',
  chooseDate: 'Elija una fecha',
  noDate: 'Sin fecha',
  noChoice: 'Ninguno',
  search: (label) => `Buscar en la lista: ${label}`,
  sentAs: (entry) => `Se envía como ${entry}`,
  mustBeListed: 'No está en la lista. Elija una opción.',
  unlisted: 'No está en la lista. Se envía tal cual.',
};

export const fieldErrors: Strings['fieldErrors'] = {
  // A label would need its article, whose gender the app cannot know.
  required: () => 'Este campo es obligatorio',
  tooLong: (most) => `Use ${most} caracteres o menos`,
  notMoney: 'Escriba un monto, como 42.50',
  negative: 'El monto no puede ser negativo',
  tooManyDecimals: 'Use 2 decimales o menos',
  ambiguousMoney: (asCents, asThousands) => `¿Es ${asCents} o ${asThousands}? Use 2 decimales`,
  misgrouped: 'Revise comas, puntos y espacios',
  tooLarge: 'El monto es muy grande',
  notNumber: 'Escriba un número, como 12 o 12.5',
  ambiguousNumber: 'Miles como 1234, decimales como 1.234',
  notChoice: 'Elija una opción',
  notListed: 'Elija una opción de la lista',
  notDate: 'Elija una fecha',
  futureDate: 'La fecha no puede ser futura',
  oldDate: 'La fecha no puede tener más de 1 año',
  notLast4: 'Escriba exactamente 4 dígitos',
  moreThanLast4: (typed) => `Son ${typed} dígitos. Escriba los últimos 4`,
  taxAboveTotal: 'El impuesto no puede superar el total',
  numberNotKept: 'Escriba los dígitos que no se guardaron',
  unknownType: 'El servidor no tiene ese tipo de documento',
  wrongQueue: 'Este tipo de documento ya no va a ese destino',
  unknownField: 'Ese campo ya no existe',
  unknownOriginal: 'El documento que corrige no es suyo',
  pdfNotAlone: 'Un PDF debe ser el único archivo de su documento',
  photosOnly: 'Este tipo de documento solo admite fotos',
  pagesGone: 'La oficina ya no tiene las demás páginas, así que hacen falta todas',
  keptPdf: 'La oficina lo tiene en PDF, que no admite más páginas, así que hacen falta todas',
  tooManyPages:
    'Con las páginas de la oficina son demasiadas, así que hay que enviarlas todas de nuevo',
};

export const pickList: Strings['pickList'] = {
  search: 'Buscar',
  placeholder: 'Núm. o nombre',
  recent: 'Recientes',
  all: 'Todos',
  matches: (total) => count(total, 'resultado'),
  more: (hidden) => `${count(hidden, 'más', 'más')}. Escriba para acortar la lista.`,
  noMatch: 'Nada coincide en la lista',
  use: (typed) => `Usar “${typed}”`,
};

export const refund: Strings['refund'] = {
  label: 'Reembolso',
  title: 'Datos de reembolso',
  suggested: 'Parece un reembolso. Revise la opción Reembolso.',
  hint: 'Dinero que le devuelven. Los montos van en positivo.',
  offerTitle: '¿Es un reembolso?',
  offerBody: 'Los montos van sin signo de menos.',
  accept: 'Sí, lo es',
  amount: (amount) => `−${amount}`,
};

export const duplicates: Strings['duplicates'] = {
  samePicture: asOneFrom('Misma foto'),
  sameFile: asOneFrom('Mismo PDF'),
  sameReading: asOneFrom('El papel dice lo mismo'),
};
