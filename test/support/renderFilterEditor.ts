import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp, runAndFlush } from './renderApp';
import type { TestApp } from './testStores';

export async function renderFilterEditor(app: TestApp, tabName: string): Promise<void> {
  await renderApp(app);
  await pressControl('Filter Editor');
  await pressControl(tabName, 'tab');
}

/** Types into the open dialog's field with the accessible `label`, and submits it. */
export async function submitText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  await runAndFlush(() => fireEvent(input, 'submitEditing'));
}

/** Returns the current track's settings as they are heard, previews included. */
export function getAudibleSettings({ stores }: TestApp) {
  return stores.player.playback.getState().settings;
}
