import type { Strings } from '../english';
import { at, count } from './grammar';

export const home: Strings['home'] = {
  newDocument: 'Documento nuevo',
  continueDraft: 'Continuar borrador',
  unsent: (amount) => `${amount} sin enviar`,
  failed: (amount) => `${amount} con error`,
  differing: (amount) => `${amount} por revisar`,
  allSent: 'No hay nada por enviar',
  keepOpen: 'Enviando. Deje la app abierta.',
  lastSync: (when) => `Último envío ${when}`,
  arrived: (time) => `Llegó a la oficina ${at(time)}`,
  noKindsTitle: 'Aún no hay nada que capturar',
  noKindsBody: 'Pida a su administrador que active un tipo de documento en su cuenta.',
  captureAnyway: 'Capturar de todos modos',
};

export const capture: Strings['capture'] = {
  camera: 'Vista de la cámara',
  starting: 'Abriendo la cámara',
  shutter: 'Tomar foto',
  flashOn: 'Con flash',
  flashOff: 'Sin flash',
  importFromGallery: 'Abrir galería',
  done: 'Listo',
  firstHint: 'Encuadre la hoja y tome la foto.',
  tapHint: '· tóquela para verla',
  dragHint: '· arrastre para ordenar',
  retakeTitle: (page) => `Repetir página ${page}`,
  deniedTitle: 'Sin acceso a la cámara',
  deniedBody:
    'La cámara hace falta para fotografiar sus documentos. Dé el permiso en los ajustes, o importe fotos de la galería.',
  openSettings: 'Abrir ajustes',
  allowTitle: 'Permita la cámara',
  allowSteps:
    '1. Toque el ícono junto a la dirección, en el borde del navegador.\n2. Abra Permisos o Configuración del sitio.\n3. En Cámara elija Permitir y recargue esta página.\n\nSus páginas se conservan.',
  unavailableTitle: 'No se encontró la cámara',
  unavailableBody: 'Cierre cualquier otra app que la use, o importe fotos de la galería.',
  leftOutTitle: 'No se agregó todo',
  galleryDeniedTitle: 'Sin acceso a las fotos',
  galleryDeniedBody: 'Permita el acceso a sus fotos en los ajustes para importarlas.',
  galleryUnreadable: 'No se pudo leer una de esas fotos. Elíjalas una por una.',
};

export const pages: Strings['pages'] = {
  page: (page) => `Página ${page}`,
  pageNumber: (page, all) => `Página ${page} de ${all}`,
  count: (all) => count(all, 'página'),
  preview: 'Vista de la página',
  previous: 'Anterior',
  next: 'Siguiente',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  rotate: 'Girar',
  retake: 'Repetir',
  moveEarlier: 'Mover antes',
  earlier: 'Antes',
  moveLater: 'Mover después',
  later: 'Después',
  deletePage: 'Borrar página',
  deleteTitle: (page) => `¿Borrar la página ${page}?`,
  deleteBody: 'No se puede deshacer.',
  missingTitle: 'Falta esta página',
  missingInDraft: 'Su foto ya no está en este dispositivo. Repítala o bórrela.',
  missingElsewhere: 'Su foto ya no está en este dispositivo.',
};

export const scanning: Strings['scanning'] = {
  unreadable: {
    blurred: (page) => `Página ${page} muy borrosa`,
    shaken: (page) => `Página ${page} muy movida`,
    dark: (page) => `Página ${page} muy oscura`,
  },
  unclearPhoto: {
    blurred: (page) => `Foto ${page} muy borrosa`,
    shaken: (page) => `Foto ${page} muy movida`,
    dark: (page) => `Foto ${page} muy oscura`,
  },
  advice: {
    blurred: 'Aléjese un poco y deje que la cámara enfoque.',
    shaken: 'No mueva el teléfono y tómela otra vez.',
    dark: 'Use el flash o busque más luz.',
  },
  unreadablePage: (page) => `Página ${page}, no se lee`,
  keepAnyway: 'Dejarla así',
  crop: 'Recortar',
  cropTitle: 'Ajuste las esquinas',
  applyCrop: 'Recortar así',
  useOriginal: 'Usar la original',
  corners: [
    'Esquina superior izquierda',
    'Esquina superior derecha',
    'Esquina inferior derecha',
    'Esquina inferior izquierda',
  ],
  moveCorner: {
    left: 'Mover a la izquierda',
    right: 'Mover a la derecha',
    up: 'Subir',
    down: 'Bajar',
  },
  blackOut: 'Tachar el número',
  blackOutBody: 'Táchelo, o tápelo y repita la foto.',
  pageWithCard: (page) => `Página ${page}, muestra un número de tarjeta`,
  cardOnPage: (page) => `Número de tarjeta en la página ${page}`,
  cardInPdf: 'Número de tarjeta en el PDF',
  tapToBlackOut: 'Toque la página para tacharlo.',
  placeBar: 'Tachar a mano',
  placeBarCaption: 'Tachar',
  barTitle: 'Ajuste la barra',
  barEnds: ['Inicio de la barra', 'Final de la barra'],
  thinner: 'Más fina',
  thicker: 'Más gruesa',
  applyBar: 'Tachar esta barra',
};

export const pdfs: Strings['pdfs'] = {
  import: 'Importar PDF',
  replace: 'Cambiar PDF',
  refusedTitle: 'No se agregó el PDF',
  problems: {
    notPdf: (name) => `${name} no es un PDF.`,
    damaged: (name) => `${name} está dañado o incompleto. Descárguelo de nuevo o pida otra copia.`,
    locked: (name) =>
      `${name} tiene contraseña. Ábralo, imprímalo como un PDF nuevo e importe ese.`,
    tooLarge: (name) => `${name} pesa más de 20 MB. Importe una copia más chica.`,
    tooManyPages: (name) =>
      `${name} tiene más de 20 páginas. Divídalo e importe cada parte como un documento.`,
    tooComplex: (name) =>
      `${name} es demasiado complejo para el servidor. Ábralo, imprímalo como un PDF nuevo e importe ese.`,
    overServerLimit: (name) =>
      `${name} pasa el límite de tamaño del servidor o su proxy. Pida a su administrador que permita archivos de 20 MB y reintente.`,
    unsupported: (name) =>
      `El servidor no aceptó ${name}. Pida a su administrador que lo actualice para PDF y reintente.`,
    damagedPage: (name) =>
      `${name} falta o está dañado en este dispositivo. Edite este documento e impórtelo de nuevo.`,
    cardNumber: (name) =>
      `${name} parece mostrar un número de tarjeta completo. Edite este documento para revisarlo.`,
    hasPhotos: (name) => `${name} no se puede juntar con fotos. Impórtelo en un documento nuevo.`,
  },
  notPicked: 'No se pudo abrir ese archivo. Si está en la nube, descárguelo primero.',
  alone: 'Un PDF se envía solo. Quítelo para agregar fotos.',
  notShown: {
    onPhone: 'Este PDF está guardado, pero la app del teléfono no puede mostrar sus páginas.',
    noViewerYet: 'Este PDF está guardado. Para ver un PDF por primera vez hace falta conexión.',
    missing: 'Este PDF falta en este dispositivo. Impórtelo de nuevo.',
    unreadable: 'No se puede mostrar este PDF. Puede tener contraseña o estar dañado.',
  },
  placeholder:
    'Este formulario solo se abre en Adobe Reader, y la oficina quizá vea solo un aviso. Imprímalo allí como PDF nuevo e impórtelo, o pida un PDF normal a quien lo envió.',
  damagedHere: 'Dañado en este dispositivo. Quítelo e impórtelo de nuevo.',
  remove: 'Quitar PDF',
  removeTitle: '¿Quitar este PDF?',
  removeBody: 'Se quita de este documento. Su copia del archivo queda donde está.',
  cardTitle: 'Este PDF parece mostrar un número de tarjeta completo',
  cardBody:
    'No se deben enviar números de tarjeta. Quite el PDF, salvo que el número sea otra cosa.',
};
