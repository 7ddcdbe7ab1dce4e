import { changes, phone } from '../phone';

export default {
  get currentState(): string {
    return phone.appState;
  },
  addEventListener(event: string, listener: (state: string) => void): { remove(): void } {
    if (event === 'change') changes.on('appState', listener);
    return { remove: () => void changes.off('appState', listener) };
  },
};
