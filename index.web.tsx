import { createRoot } from 'react-dom/client';
import App from './App';
import { createPlatform } from './src/common/platform';
import { createServices } from './src/common/services';
import { OtherTabNotice } from './src/components/OtherTabNotice';
import { runAsActiveTab } from './web/activeTab';
import { prepareOffline } from './web/offline';

async function launch(): Promise<void> {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  await prepareOffline();
  await runAsActiveTab(async (replaced) => {
    const services = createServices(createPlatform());
    root.render(<App services={services} />);
    await replaced;
    root.render(<OtherTabNotice onUseHere={() => location.reload()} />);
    await services.stop();
  });
}

void launch();
