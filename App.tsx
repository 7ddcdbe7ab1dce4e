import type { ReactNode } from 'react';
import type { Services } from './src/common/services';
import { ThemeRoot } from './src/components/ThemeRoot';
import { Launch } from './src/screens/Launch';
import { Navigator } from './src/screens/Navigator';
import { ServicesContext } from './src/screens/shared/services';

export default function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ThemeRoot>
        <Launch>
          <Navigator />
        </Launch>
      </ThemeRoot>
    </ServicesContext>
  );
}
