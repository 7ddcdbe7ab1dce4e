import { useLayoutEffect, type ReactNode } from 'react';
import type { Services } from './src/common/services';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ThemeRoot } from './src/components/ThemeRoot';
import { CrashNotice } from './src/screens/CrashNotice';
import { Launch } from './src/screens/Launch';
import { expectFirstLink } from './src/screens/linking';
import { Navigator } from './src/screens/Navigator';
import { ServicesContext } from './src/screens/shared/services';

export default function App({ services }: { services: Services }): ReactNode {
  useLayoutEffect(expectFirstLink, []);
  return (
    <ServicesContext value={services}>
      <ThemeRoot>
        <ErrorBoundary
          onError={(error) => services.platform.log.error('a screen failed', error)}
          fallback={(restart) => <CrashNotice onRestart={restart} />}
        >
          <Launch>
            <Navigator />
          </Launch>
        </ErrorBoundary>
      </ThemeRoot>
    </ServicesContext>
  );
}
