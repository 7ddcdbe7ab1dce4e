import type { Strings } from '../english';
import { at, count, unsentItems, withFullStop } from './grammar';

export const outbox: Strings['outbox'] = {
  title: 'Bandeja',
  groups: {
    differing: 'Por revisar',
    failed: 'Con error',
    sending: 'Enviando',
    queued: 'En espera',
    draft: 'Borradores',
    sent: 'Enviados hoy',
  },
  group: (name, items) => `${name} (${items})`,
  left: (unsent) => (unsent > 0 ? `${unsent === 1 ? 'Falta' : 'Faltan'} ${unsent}` : 'Al día'),
  emptyTitle: 'Nada por enviar',
  emptyBody: 'Los documentos que guarda esperan aquí hasta que la oficina los reciba.',
  sendAll: 'Enviar todo',
  sendsLater: 'Se envían en cuanto se pueda.',
  needYou: (items) =>
    `${count(items, 'documento aún no puede', 'documentos aún no pueden')} salir. Vea el motivo en Con error.`,
  retry: 'Reintentar',
  edit: 'Editar',
  working: 'Consultando al servidor…',
  started: (when) => `Creado ${when}`,
  viewPages: 'Ver páginas',
  deleteTitle: (kind) => `¿Borrar ${kind.toLowerCase()}?`,
  deleteBody: 'No se ha enviado. Si lo borra de este dispositivo, no podrá recuperarlo.',
  deleteInDoubt:
    'El servidor no confirmó el último intento. Si la oficina ya tiene el documento, el Historial lo dirá. Si lo borra, no podrá recuperarlo.',
  deleteSentBefore:
    'Ya se envió una vez, pero el servidor lo necesita de nuevo. Si lo borra de este dispositivo, no podrá recuperarlo.',
  deleteDocument: 'Borrar documento',
  sendCorrection: 'Enviar como corrección',
  sentMeanwhile: 'Ya se envió',
  dismiss: 'Ignorar',
  dismissTitle: '¿Borrar sus cambios?',
  dismissBody:
    'La oficina conserva su versión anterior. Si borra sus cambios, no podrá recuperarlos.',
  deleteChanges: 'Borrar mis cambios',
  deletedTooLate: 'Un documento que borró ya había llegado a la oficina. Está en el Historial.',
  arrivedAfterAll: 'Un documento sin confirmar sí llegó a la oficina. Está en el Historial.',
  editedTooLate: 'La oficina ya tiene una versión anterior. Sus cambios están en la Bandeja.',
  results: {
    alreadySent: 'La oficina ya tiene este documento. Está en el Historial.',
    unavailable: 'Se está enviando, así que ahora no se puede cambiar.',
  },
};

export const status: Strings['status'] = {
  draft: 'Borrador',
  draftDetail: 'No se envía hasta que lo guarde.',
  draftInDoubt: 'Quizá la oficina ya lo tiene. La app sigue consultando al servidor.',
  damagedPage: (page) =>
    `La página ${page} falta o está dañada en este dispositivo. Edite este documento y repita la foto.`,
  deleted: 'Borrado',
  goesAgain: 'El servidor perdió todo o parte de este documento, así que se envía otra vez.',
  queued: 'En espera',
  checkingForCards: 'Buscando números de tarjeta',
  waitingForConnection: 'Esperando conexión',
  waitingForWifi: 'Esperando Wi-Fi',
  waitingForSignIn: 'Falta iniciar sesión',
  waitingForLicense: 'Esperando licencia',
  waitingForServer: 'Esperando al servidor',
  waitingForSpace: 'Esperando espacio libre',
  sendingPage: (page, all) => `Enviando página ${page} de ${all}`,
  finishing: 'Enviando los datos',
  failed: 'Con error',
  retriesAt: (when) => withFullStop(`Se reintenta ${when}`),
  manualRetry: 'No se perdió. Toque Reintentar para enviarlo.',
  sent: 'Enviado',
  correction: 'Corrección',
  corrects: (serverDocId) => `Corrige ${serverDocId}.`,
  deletedTooLate: 'Llegó a la oficina antes de borrarse aquí.',
  lost: 'El servidor perdió todo o parte de este documento, y este dispositivo no tiene copia. Avise a su administrador.',
  differs: 'Enviado sin sus cambios',
  differsDetail: (serverDocId) => `La oficina tiene una versión anterior, como ${serverDocId}.`,
};

export const history: Strings['history'] = {
  title: 'Historial',
  emptyTitle: 'Aún no hay envíos',
  emptyBody: 'Los documentos que llegan a la oficina se ven aquí por 30 días.',
  sentAt: (time) => `Enviado ${at(time)}`,
  pagesGone: 'Sus páginas ya no están en este dispositivo, que las guarda 7 días como máximo.',
  noRecentSync: 'Sin envíos en los últimos 30 días',
};

export const historySearch: Strings['historySearch'] = {
  label: 'Buscar en el historial',
  placeholder: 'Nombre u obra',
  clear: 'Borrar búsqueda',
  noMatchTitle: 'Nada coincide',
  noMatchBody: 'Pruebe con menos palabras. El historial guarda los últimos 30 días.',
};

export const correction: Strings['correction'] = {
  send: 'Corregir este documento',
  underWay: 'Ya hay una corrección de este documento en la Bandeja.',
  replaced: 'Sustituido por una corrección.',
  fixed: 'Corregido por la oficina.',
  voided: 'Anulado por la oficina.',
  caption: 'Corregir',
  unchanged: 'No hubo cambios, así que no se envió nada.',
  needsPages: 'Necesita todas sus páginas. Agréguelas con el signo + de abajo.',
  keepsPages: 'La oficina conserva sus páginas. Las que agregue van después.',
  replacesPage: (page) => `Esto sustituye la página ${page}. La oficina conserva las demás.`,
  replacesPages: 'Estas páginas sustituyen todas las que tiene la oficina.',
};

export const notices: Strings['notices'] = {
  pauses: {
    offline: {
      title: 'Sin conexión',
      body: 'Sus documentos están a salvo y se envían cuando vuelva la conexión.',
    },
    unreachable: {
      title: 'El servidor no responde',
      body: 'Sus documentos están a salvo. La app sigue probando y los envía cuando responda.',
    },
    wifiOnly: {
      title: 'Esperando Wi-Fi',
      body: 'En Ajustes está activado Enviar solo con Wi-Fi, y no se sabe si esta red es Wi-Fi.',
    },
    signIn: {
      title: 'Envío en pausa',
      body: 'Su sesión terminó. Sus documentos están a salvo y se envían cuando inicie sesión.',
    },
    unlicensed: {
      title: 'Su cuenta ya no tiene licencia',
      body: 'Sus documentos están a salvo y se envían cuando su administrador le devuelva la licencia.',
    },
    serverFull: {
      title: 'El servidor no puede guardar documentos',
      body: 'Sus documentos están a salvo y se envían cuando haya espacio. Si sigue así, avise a su administrador.',
    },
    upgradeNeeded: {
      title: 'Hay que actualizar el servidor',
      body: 'Sus documentos están a salvo y se envían cuando su administrador lo actualice.',
    },
    storage: {
      title: 'No queda espacio',
      body: 'Sus documentos están a salvo. Libere espacio y el envío sigue.',
    },
  },
  lowSpace: {
    title: 'Queda poco espacio',
    body: 'Quedan menos de 200 MB y quizá no quepan más páginas. Libere espacio pronto.',
  },
  evictable: {
    title: 'Envíelos cuando pueda',
    body: 'Este navegador puede borrar documentos sin enviar si le falta espacio.',
  },
  unreadable: (records) => ({
    title: `${count(records, 'registro no se pudo', 'registros no se pudieron')} leer`,
    body: 'Lo demás está bien y no se borró nada. Avise a su administrador.',
  }),
  others: (items) => ({
    title: `${unsentItems(items)} de otra cuenta`,
    body: 'Todo queda en este dispositivo y se envía cuando esa cuenta inicie sesión.',
  }),
};
