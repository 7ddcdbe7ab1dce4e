import type { Strings } from '../english';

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
