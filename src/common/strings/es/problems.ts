import type { Strings } from '../english';
import { count } from './grammar';

const NOT_REACHABLE = 'No hay conexión con el servidor';
const CERTIFICATE =
  'Su certificado de seguridad no es de confianza, venció o es de otro nombre. Consulte a su administrador, o termine de iniciar sesión en este Wi-Fi.';
const REDIRECT =
  'El servidor redirigió a otra dirección, y la app nunca sigue redirecciones. Termine de iniciar sesión en este Wi-Fi, o pida a su administrador la dirección exacta.';

export const connectProblems: Strings['connectProblems'] = {
  emptyAddress: {
    title: 'Escriba la dirección del servidor',
    advice: 'Su administrador la tiene.',
  },
  notHttps: {
    title: 'La dirección debe empezar con https://',
    advice: 'Los documentos y las contraseñas solo viajan por una conexión segura.',
  },
  notAddress: {
    title: 'Esa no es una dirección de servidor',
    advice: 'Debe ser como https://docs.example.com.',
  },
  otherOrigin: (home) => ({
    title: NOT_REACHABLE,
    advice: `En un navegador, la app solo puede usar el servidor desde el que se abrió: ${home}`,
  }),
  unreachable: { title: NOT_REACHABLE, advice: 'Revise la dirección y su conexión.' },
  certificate: { title: NOT_REACHABLE, advice: CERTIFICATE },
  redirect: { title: NOT_REACHABLE, advice: REDIRECT },
  incompatible: {
    title: 'No es un servidor de documentos compatible',
    advice: 'Revise la dirección con su administrador, o termine de iniciar sesión en este Wi-Fi.',
  },
  invalidCredentials: {
    title: 'Credenciales incorrectas',
    advice: 'Revise su usuario y su contraseña.',
  },
  unlicensed: {
    title: 'Usuario sin licencia para captura móvil',
    advice: 'Pida una licencia a su administrador.',
  },
  wrongOffline: (triesLeft) => ({
    title: 'Credenciales incorrectas',
    advice: `El servidor no responde: use la última contraseña que usó en este dispositivo. Le ${triesLeft === 1 ? 'queda' : 'quedan'} ${count(triesLeft, 'intento')}.`,
  }),
  noTriesLeft: {
    title: 'Demasiados intentos',
    advice:
      'Inicie sesión cuando este dispositivo se conecte al servidor. Sus pendientes están a salvo.',
  },
  invitationInvalid: {
    title: 'Este enlace ya no sirve',
    advice:
      'Ya se usó, se cambió o venció. Si ya eligió una contraseña, escriba esa. Si no, pida otro enlace a su administrador.',
  },
  invitedUnlicensed: {
    title: 'Su contraseña quedó guardada',
    advice:
      'No tiene licencia para enviar documentos. Pida una a su administrador. El personal de oficina puede entrar a las páginas de oficina sin ella.',
  },
  sessionEnded: {
    title: 'Su sesión terminó',
    advice: 'Vuelva a entrar desde la pantalla de inicio y luego cambie su contraseña.',
  },
  changeUnconfirmed: {
    title: NOT_REACHABLE,
    advice: 'Quizá el cambio no llegó. Revise su conexión y guarde de nuevo.',
  },
  tooManyTries: (waitMs) => ({
    title: 'Demasiados intentos',
    advice: `Intente en ${count(Math.max(1, Math.ceil(waitMs / 60_000)), 'minuto')}, o pida otra contraseña a su administrador.`,
  }),
  busy: { title: 'El servidor está ocupado', advice: 'Intente en un momento.' },
  stopped: { title: 'Se detuvo el inicio de sesión', advice: 'Inicie sesión de nuevo.' },
  outdated: {
    title: 'Hay que actualizar el servidor',
    advice:
      'Es demasiado antiguo para esta app. Avise a su administrador. No se pierde nada de este dispositivo.',
  },
  serverError: {
    title: 'El servidor tuvo un problema',
    advice: 'Intente en un momento. Si sigue así, avise a su administrador.',
  },
  storage: {
    title: 'No se pudo guardar en este dispositivo',
    advice: 'Libere espacio y reintente.',
  },
};

export const pageProblems: Strings['pageProblems'] = {
  pageLimit: 'Máximo 20 páginas',
  leftOut: (pictures) =>
    `Máximo 20 páginas. ${count(pictures, 'foto quedó', 'fotos quedaron')} fuera.`,
  noPages: 'Agregue al menos 1 página',
  tooLarge: (name = 'Esa foto') => `${name} pesa más de 5 MB. Tómela de nuevo.`,
  notPicture: (name = 'Ese archivo') => `${name} no es una imagen que se pueda abrir.`,
  cameraFailed: 'La cámara no pudo tomar esa foto. Reintente.',
  editFailed: 'No se pudo cambiar esa página. Queda como estaba.',
  missing: 'Esa página falta en este dispositivo. Repítala.',
};

export const sendProblems: Strings['sendProblems'] = {
  unreachable: 'Se perdió la conexión.',
  timeout: 'El servidor no respondió a tiempo.',
  certificate: `${NOT_REACHABLE}. ${CERTIFICATE}`,
  redirect: REDIRECT,
  notProtocol:
    'Respondió algo que no es el servidor de documentos. Si este Wi-Fi pide iniciar sesión, hágalo.',
  gateway: (status) => `El servidor no está disponible (error ${status}).`,
  busy: 'El servidor está ocupado.',
  quota: () => 'El servidor ya tiene demasiadas páginas suyas de documentos sin terminar.',
  serverError: (status) => `El servidor tuvo un problema (error ${status}).`,
  pagesDropped: 'El servidor perdió las páginas antes de completar el documento.',
  originalUnsent: 'Primero tiene que enviarse el documento que este corrige.',
  tooLarge:
    'Una página pasa el límite de tamaño del servidor o su proxy. Pida a su administrador que permita archivos de 5 MB y reintente.',
  notJpeg: 'El servidor no pudo leer una página como foto. Edite este documento y repita la foto.',
  kindDisabled:
    'Este tipo de documento está desactivado en su cuenta. Consulte a su administrador y reintente.',
  invalidFields: (faults) =>
    `El servidor no aceptó los datos. ${faults} Edite este documento y guárdelo de nuevo.`,
  refused: (status) =>
    `El servidor rechazó este documento (error ${status}). Consulte a su administrador.`,
  cardNumber: (page) =>
    `La página ${page} parece mostrar un número de tarjeta completo. Edite este documento para tacharlo, o para repetir o quitar la página.`,
  unexpected: 'Algo salió mal al enviar.',
};

export const refusals: Strings['refusals'] = {
  request_cancelled: 'Este envío se canceló.',
  page_differs: 'Una página ya no es la que se envió con el documento.',
};

export const storageProblems: Strings['storageProblems'] = {
  writeFailed:
    'No se pudo guardar: quizá no queda espacio. Lo que guardó antes está a salvo. Libere espacio y reintente.',
  readFailed: 'No se pudo leer la memoria de este dispositivo. Cierre la app y ábrala de nuevo.',
};
