import type { Strings } from '../english';
import { count, unsentItems } from './grammar';

export const serverSetup: Strings['serverSetup'] = {
  title: 'Servidor',
  intro: 'Conéctese al servidor de su empresa. Su administrador tiene la dirección.',
  changeIntro:
    'Una dirección nueva vuelve a pedir su contraseña. No se borra nada de este dispositivo.',
  address: 'Dirección del servidor',
  example: 'https://docs.example.com',
  connect: 'Conectar',
};

export const signIn: Strings['signIn'] = {
  title: 'Iniciar sesión',
  username: 'Usuario',
  password: 'Contraseña',
  show: 'Mostrar caracteres',
  hide: 'Ocultar caracteres',
  submit: 'Iniciar sesión',
  again: 'Inicie sesión para seguir enviando',
  queueKept: 'Su sesión terminó. Todo lo de su bandeja está a salvo.',
  refused: (name) => `${name} debe iniciar sesión de nuevo`,
  workKept: (name) => `Los pendientes de ${name} están a salvo`,
  workKeptBody: 'Quedan en este dispositivo y se envían cuando esa persona inicie sesión.',
  waitingTurn: 'El servidor está ocupado',
  waitingTurnBody: 'Muchas personas están entrando. Espere su turno aquí.',
  continueOffline: (name) => `Seguir sin conexión como ${name}`,
  signedInOffline: 'Inició sesión sin conexión',
  changeServer: 'Cambiar de servidor',
  forgot: '¿Olvidó su contraseña?',
  forgotTitle: 'Pida otra invitación',
  forgotBody:
    'Su administrador puede darle un enlace o un código para escanear y elegir otra contraseña. Se conserva todo lo de este dispositivo.',
};

export const settings: Strings['settings'] = {
  title: 'Ajustes',
  account: 'Cuenta',
  uploads: 'Envíos',
  wifiOnly: 'Enviar solo con Wi-Fi',
  wifiOnlyDetail:
    'Con datos móviles, sus documentos esperan en la bandeja. Cada usuario tiene su propio ajuste.',
  wifiUnknown:
    'Este navegador no distingue Wi-Fi de datos móviles, así que no envía nada mientras esto esté activado.',
  imageQuality: 'Calidad de imagen',
  qualities: {
    standard: { title: 'Normal', detail: '2000 px. Se envía rápido y basta para recibos.' },
    high: { title: 'Alta', detail: '3000 px. Para letra chica y detalles de obra.' },
  },
  language: 'Idioma',
  languages: { device: 'Igual que el dispositivo', en: 'English', es: 'Español' },
  diagnosticsDetail: 'Un registro para su administrador. No lleva fotos, datos ni contraseñas.',
  switchUser: 'Cambiar de usuario',
  switchUserDetail: 'Sus pendientes quedan aquí hasta que vuelva a iniciar sesión.',
  signOut: 'Cerrar sesión',
  signingOut: 'Cerrando sesión…',
  unsentTitle: (unsent) => `¿Borrar ${unsentItems(unsent)} y cerrar sesión?`,
  unsentBody:
    'Los borradores y documentos que la oficina no tiene se borran de este dispositivo para siempre. Para conservarlos, mejor cambie de usuario.',
  deleteAndSignOut: 'Borrar y cerrar sesión',
  needsConnectionTitle: 'Necesitará conexión para volver',
  needsConnectionBody:
    'Este dispositivo solo podrá comprobar su contraseña después de que vuelva a iniciar sesión con conexión.',
  signOutAnyway: 'Sí, cerrar sesión',
};

export const otherDisplayName: Strings['otherDisplayName'] = {
  title: (unsent) => `${unsentItems(unsent)} con otro nombre`,
  body: 'Se hicieron con su usuario, pero con otro nombre. Si son suyos, pida a su administrador que le devuelva ese nombre.',
};

export const earlierServer: Strings['earlierServer'] = {
  title: 'El servidor se instaló de nuevo',
  body: (unsent, sent) =>
    [
      unsent > 0 && `Tiene ${unsentItems(unsent)} para el anterior.`,
      sent > 0 &&
        `Este no tiene ${count(sent, 'documento')} que usted envió hace poco, y la oficina podría recibir duplicados.`,
    ]
      .filter(Boolean)
      .join(' '),
  accept: 'Enviar a este servidor',
  discardTitle: '¿Borrar lo que hizo para el servidor anterior?',
  discardBody: 'Sus pendientes y su historial se borran de este dispositivo para siempre.',
  discard: 'Borrar para siempre',
};

export const losses: Strings['losses'] = {
  title: (lost) => `El servidor perdió ${count(lost, 'documento')}`,
  body: 'Este dispositivo tampoco tiene copia. Avise a su administrador y, si aún puede, tome fotos nuevas.',
  next: 'Entendido, ver más',
  dismiss: 'Entendido',
};

export const newPassword: Strings['newPassword'] = {
  label: 'Contraseña nueva',
  repeat: 'Repita la contraseña',
  rule: (least) => `Mínimo ${least} caracteres.`,
  tooShort: (least) => `Use al menos ${least} caracteres`,
  tooLong: 'La contraseña es muy larga',
  notOneLine: 'La contraseña va en una sola línea',
  differs: 'Las contraseñas no coinciden',
};

export const changePassword: Strings['changePassword'] = {
  title: 'Cambiar contraseña',
  intro: 'Aquí su sesión sigue abierta. Sus otros dispositivos pedirán la contraseña nueva.',
  current: 'Contraseña actual',
  wrong: 'Esa no es su contraseña actual',
  submit: 'Guardar',
  changed: 'Contraseña cambiada',
};

export const invitation: Strings['invitation'] = {
  title: 'Elija una contraseña',
  intro: 'Siga solo si este es su usuario y el servidor de su empresa.',
  submit: 'Entrar',
  signedIn: 'Su sesión ya está abierta',
  openApp: 'Abrir en la app instalada',
  otherUser: (unsent, present, invited) => ({
    title: `¿Cambiar a ${invited}?`,
    body: `${present} tiene ${unsentItems(unsent)} en este dispositivo. No se borra nada, pero lo suyo no se envía hasta que vuelva a iniciar sesión.`,
    confirm: 'Cambiar de usuario',
  }),
  otherServer: (unsent, present, invited) => ({
    title: '¿Cambiar a otro servidor?',
    body: `Este dispositivo tiene ${unsentItems(unsent)} para ${present}. El enlace lleva a ${invited}. No se borra nada, pero siga solo si su administrador le dio este enlace.`,
    confirm: 'Cambiar de servidor',
  }),
};

const STEPS = 'Toque Compartir, luego Agregar a inicio,';

export const homeScreen: Strings['homeScreen'] = {
  title: 'Agregue esta app a la pantalla de inicio',
  why: 'Si no, el navegador borra su trabajo tras 7 días sin abrirla.',
  beforeSetup: `${STEPS} y continúe allí.`,
  invited: 'Primero elija su contraseña aquí. La siguiente pantalla le dice cómo seguir.',
  openStoreApp: 'Abrir en la versión del App Store',
  signedIn: (username) => `${STEPS} e inicie sesión allí como ${username}.`,
  unsent: {
    title: 'Envíelos primero desde aquí',
    body: 'Este navegador borra los documentos sin enviar tras 7 días sin abrir la app, y la de la pantalla de inicio no puede verlos.',
  },
};
