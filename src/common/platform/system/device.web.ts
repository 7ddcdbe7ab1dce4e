import { appFolder } from '../storage/appFolder.web';
import type { Device } from '../../interfaces/platform';

function download(text: string, fileName: string): void {
  const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function shareText(text: string, fileName: string): Promise<void> {
  const files = [new File([text], fileName, { type: 'text/plain' })];
  if (!navigator.canShare?.({ files })) return download(text, fileName);
  await navigator.share({ files }).catch((error: Error) => {
    if (error.name !== 'AbortError') download(text, fileName);
  });
}

export const device: Device = {
  homeServer: appFolder().href.slice(0, -1),
  locale: () => navigator.language,
  async freeBytes() {
    // Safari before 17 has no estimate, and some builds of WebKit no `navigator.storage`.
    const { quota, usage } = (await navigator.storage?.estimate?.().catch(() => null)) ?? {};
    return quota === undefined || usage === undefined ? null : Math.max(0, quota - usage);
  },
  keepData: async () => (await navigator.storage?.persist().catch(() => false)) ?? false,
  openSettings: () => Promise.resolve(false),
  shareText,
};
