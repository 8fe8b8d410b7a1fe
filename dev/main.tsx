import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { createPreviewServices } from './browser/createPreviewServices';
import { enableFontScaleEmulation } from './browser/fontScale';
import { openSocket } from './browser/openSocket';
import { ROUTES } from './rpc/protocol';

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
  enableFontScaleEmulation();
  // Text that is measured before its font has loaded gets the wrong size.
  await Promise.all([...document.fonts].map((font) => font.load()));
  root.render(<App services={await createPreviewServices(socket)} />);
}

void startApp();
