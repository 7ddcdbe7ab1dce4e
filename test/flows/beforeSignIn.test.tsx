import * as user from './user';
import { launch, quit, world } from './world';

test('the language is chosen before sign-in, and what was typed stays', async () => {
  await user.fill({ 'Server address': world.proxy.url });
  await user.tap('Español');
  await user.tap('Conectar');
  await user.fill({ Usuario: 'driver1' });
  await user.tap('Iniciar sesión');
  await user.see('Este campo es obligatorio');
  await user.tap('English');
  expect(await user.field('Username')).toHaveDisplayValue('driver1');
  await user.tap('Español');
  await user.field('Usuario');
  await quit();
  await launch();
  await user.field('Usuario');
});
