import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { getSharedStores } from '@/stores/stores';

import { createPreviewServices } from './browser/createPreviewServices';
import { enableFontScaleEmulation } from './browser/fontScale';
import { openSocket } from './browser/openSocket';
import { ROUTES, type HostServices } from './rpc/protocol';
import { importServices } from './rpc/remoteServices';

async function startApp(): Promise<void> {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  const socket = await openSocket(ROUTES.app);
  socket.addEventListener('close', () =>
    root.render(
      <p className="disconnected">
        The preview has stopped, or is open in another tab. Reload to start the app here.
      </p>,
    ),
  );
  const hostServices = await importServices<HostServices>(socket);
  const services = createPreviewServices(hostServices);

  window.importSampleMusic = async () => {
    const files = await hostServices.preview.getSampleFiles();
    const { imports } = await getSharedStores(services);
    await imports.getState().importCandidates(files.map((file) => ({ file })));
  };
  enableFontScaleEmulation();
  // The slider library's web build can miss its first measurement, and repeats it only on a resize.
  addEventListener('pointerdown', () => dispatchEvent(new Event('resize')), { capture: true });
  // Text that is measured before its font has loaded gets the wrong size.
  await Promise.all([...document.fonts].map((font) => font.load()));
  root.render(<App services={services} />);
}

void startApp();
