import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressControl, renderApp, runAndFlush } from '@test/support/renderApp';
import { startPlaying } from '@test/support/testStores';

describe('ToastHost', () => {
  it('does not start a toast again when a sheet opens over it', async () => {
    const app = await startPlaying(['A']);
    await renderApp(app);
    await runAndFlush(() => app.stores.toasts.getState().showToast('Saved'));
    await pressControl('More for A');
    expect(screen.getByText('Edit tags')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  });
});
