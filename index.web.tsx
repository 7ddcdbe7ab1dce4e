import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import App from './App';
import { startBackgroundSending } from './src/common/services/backgroundSending';
import { createPlatform } from './src/common/platform';
import { workerClaimedLast } from './src/common/platform/storage/database.web';
import { logUncaughtErrors } from './src/common/platform/system/uncaught';
import { createServices } from './src/common/services';
import { setLanguage, strings } from './src/common/strings';
import { OtherTabNotice } from './src/components/OtherTabNotice';
import { answerWorker, runAsActiveTab } from './web/activeTab';
import { installOfflineCopy, switchToDownloadedVersion } from './web/offline';

async function launch(): Promise<void> {
  setLanguage('device', navigator.language);
  const root = createRoot(document.getElementById('root') as HTMLElement);
  // Over plain HTTP a browser withholds the camera, locks and ids.
  if (!isSecureContext) return root.render(<p>{strings().connectProblems.notHttps.title}</p>);
  // WebKit takes the lock from a page that it keeps for Back, which ends the app in it.
  addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
  await switchToDownloadedVersion();
  await runAsActiveTab(async (replaced) => {
    const services = createServices(createPlatform());
    logUncaughtErrors(services.platform.log);
    const sending = startBackgroundSending(services, { readsPages: false });
    const answering = answerWorker(sending.renew);
    root.render(<App services={services} />);
    // Launch shows the first screen, or why it cannot, when this has settled.
    void Promise.allSettled([services.start()]).then(() => setTimeout(installOfflineCopy, 200));
    await replaced;
    answering.close();
    sending.stop();
    // At once, so that what a closing form still has to store is queued before the stop.
    flushSync(() => root.render(<OtherTabNotice onUseHere={() => location.reload()} />));
    await services.stop();
    // The service worker sent for this tab while it was frozen, and no other tab is in use.
    if (await workerClaimedLast()) location.reload();
  });
}

void launch();
