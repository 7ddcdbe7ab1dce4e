import { GLView, type ExpoWebGLRenderingContext, type SnapshotOptions } from 'expo-gl';
import { AppState, Platform } from 'react-native';
import { createPageShader, type PageShader } from './pageShader';

/** A graphics processor that drops every context must end in a failure. */
const MOST_TRIES = 4;

/** A headless expo-gl context with the page shader. */
export interface Surface {
  /** Runs `job` in one turn, and again in a new context if the user left the app meanwhile. */
  run<Result>(job: (shader: PageShader) => Result): Promise<Result>;
  takeSnapshot(options: SnapshotOptions): Promise<{ localUri: string }>;
  close(): void;
}

/** iOS ends an app that draws in the background. */
function whenAllowedToDraw(): Promise<void> {
  return new Promise((resolve) => {
    if (Platform.OS !== 'ios' || AppState.currentState === 'active') return resolve();
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watch.remove();
      resolve();
    });
  });
}

const createContext = (): Promise<ExpoWebGLRenderingContext> =>
  whenAllowedToDraw().then(() => GLView.createContextAsync());

/** A context that will not go is freed with the app. */
const destroyContext = (gl: ExpoWebGLRenderingContext): Promise<unknown> =>
  whenAllowedToDraw()
    .then(() => GLView.destroyContextAsync(gl))
    .catch(() => undefined);

/** On iOS, the patched library answers 0 for good after one call made while the app is inactive. */
const isLost = (gl: ExpoWebGLRenderingContext): boolean =>
  gl.checkFramebufferStatus(gl.FRAMEBUFFER) === 0;

export async function openSurface(): Promise<Surface> {
  let gl = await createContext();
  let shader: PageShader | undefined;

  async function replaceContext(): Promise<void> {
    // JavaScript hears that the app was left only in its next turn.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const lost = gl;
    gl = await createContext();
    shader = undefined;
    await destroyContext(lost);
  }

  return {
    async run(job) {
      for (let tries = 0; tries < MOST_TRIES; tries++) {
        if (tries > 0) await replaceContext();
        await whenAllowedToDraw();
        try {
          const result = job((shader ??= createPageShader(gl)));
          if (!isLost(gl)) return result;
        } catch (error) {
          if (!isLost(gl)) throw error;
        }
      }
      throw new Error('The graphics context was lost.');
    },
    takeSnapshot: (options) => GLView.takeSnapshotAsync(gl, options),
    close: () => void destroyContext(gl),
  };
}
