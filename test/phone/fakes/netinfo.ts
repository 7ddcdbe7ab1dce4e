import { DeviceEventEmitter } from 'react-native';
import { changes, phone } from '../phone';

// netinfo's native module, as on iOS: with no `isInternetReachable`, which makes the library poll.

function state(): object {
  const type = phone.network;
  return { type, isConnected: type !== 'none' && type !== 'unknown', details: {} };
}

changes.on('network', () => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state()));

export default {
  configure(): void {},
  addListener(): void {},
  removeListeners(): void {},
  getCurrentState: async (): Promise<object> => state(),
};
