import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Pause } from '../../common/outbox/pauseMonitor';
import { strings } from '../../common/strings';
import { Banner, type BannerProps } from '../../components/Banner';
import { HardDrive, Lock, Server, WifiOff } from '../../components/icons';
import type { Navigation } from '../routes';

const LOOKS: Record<Pause, Pick<BannerProps, 'tone' | 'glyph'>> = {
  offline: { tone: 'waiting', glyph: WifiOff },
  wifiOnly: { tone: 'waiting', glyph: WifiOff },
  unreachable: { tone: 'waiting', glyph: Server },
  signIn: { tone: 'waiting', glyph: Lock },
  unlicensed: { tone: 'failed', glyph: Lock },
  serverFull: { tone: 'failed', glyph: Server },
  upgradeNeeded: { tone: 'failed', glyph: Server },
  storage: { tone: 'failed', glyph: HardDrive },
};

/** Why nothing is being sent. */
export function PauseBanner({ pause }: { pause: Pause }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const signIn = { label: strings().signIn.submit, onPress: () => navigation.navigate('SignIn') };
  return (
    <Banner
      {...LOOKS[pause]}
      {...strings().notices.pauses[pause]}
      actions={pause === 'signIn' ? [signIn] : []}
    />
  );
}
