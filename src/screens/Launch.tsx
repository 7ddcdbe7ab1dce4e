import { useEffect, useState, type ReactNode } from 'react';
import { strings } from '../common/strings';
import { HardDrive } from '../components/icons';
import { Loading } from '../components/Loading';
import { NoticeScreen } from '../components/NoticeScreen';
import { useServices } from './shared/services';
import { useLanguageSetting } from './shared/useLanguageSetting';

/** Starts the services, announces late arrivals, and shows its children once the session is read. */
export function Launch({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [phase, setPhase] = useState<'starting' | 'started' | 'failed'>('starting');
  useLanguageSetting();

  // Before the start below, whose first check with the server may find one.
  useEffect(
    () =>
      services.outbox.onLateArrival((arrival) =>
        services.platform.snackbar.show(strings().outbox[arrival]),
      ),
    [services],
  );

  useEffect(() => {
    if (phase !== 'starting') return;
    services.start().then(
      () => setPhase('started'),
      () => setPhase('failed'),
    );
  }, [phase, services]);

  if (phase === 'started') return children;
  if (phase === 'starting') return <Loading />;
  return (
    <NoticeScreen
      glyph={HardDrive}
      title={strings().cannotStart}
      body={strings().storageProblems.readFailed}
      actions={[{ label: strings().tryAgain, onPress: () => setPhase('starting') }]}
    />
  );
}
