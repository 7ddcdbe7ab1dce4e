import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { lifecycle } from '../system/lifecycle';
import type { Connection, Network } from '../../interfaces/platform';

/** `isConnected` is no guide: it is false on a working link of unknown type. */
function toConnection({ type }: NetInfoState): Connection {
  if (type === 'none') return 'offline';
  if (type === 'wifi') return 'wifi';
  return type === 'ethernet' ? 'wired' : 'other';
}

export function createNetwork(): Network {
  // Left alone, the library polls a Google address. This must come before the first listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    tellsLinksApart: true,
    watch(listener) {
      let last: Connection | undefined;
      // The library also reports signal strength and the like, which change all the time.
      const unwatchLink = NetInfo.addEventListener((state) => {
        const connection = toConnection(state);
        if (connection === last) return;
        last = connection;
        listener(connection);
      });
      // A change that came while the app was suspended may never be reported.
      const unwatchApp = lifecycle.watch((foreground) => {
        if (foreground) void NetInfo.refresh();
      });
      return () => {
        unwatchLink();
        unwatchApp();
      };
    },
  };
}
