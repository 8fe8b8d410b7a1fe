import { createRoot } from 'react-dom/client';

import { openSocket } from '../browser/openSocket';
import { connectRpc } from '../rpc/connectRpc';
import { ROUTES, type ControlEvents, type ControlFunctions, type HostState } from '../rpc/protocol';
import { startAudioOutput } from './audio/startAudioOutput';
import { Panel } from './Panel';

async function startPanel(): Promise<void> {
  const root = createRoot(document.getElementById('panel') as HTMLElement);
  const appWindow = frames[0] as Window;
  const host = connectRpc<ControlFunctions, ControlEvents>(await openSocket(ROUTES.control), {
    handleStateChange: renderPanel,
  });

  function renderPanel(state: HostState): void {
    root.render(<Panel state={state} host={host} appWindow={appWindow} />);
  }
  renderPanel(await host.getState());
}

void startPanel();
void startAudioOutput();
