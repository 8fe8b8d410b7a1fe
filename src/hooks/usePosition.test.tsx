import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import * as appTextModule from '@/components/ui/AppText';
import * as iconModule from '@/components/ui/Icon';
import { runAndFlush } from '@test/support/renderApp';
import { renderLyricsCard } from '@test/support/renderLyricsCard';

// Every part of a screen holds a text or an icon, which renders whenever that part does.
const renderText = jest.spyOn(appTextModule, 'AppText');
const renderIcon = jest.spyOn(iconModule, 'Icon');

async function recordRenders(app, positionMs) {
  renderText.mockClear();
  renderIcon.mockClear();
  await app.emitPosition(positionMs);
  const texts = new Set(renderText.mock.calls.map(([{ children }]) => children).filter(Boolean));
  return { texts: [...texts].sort(), iconCount: renderIcon.mock.calls.length };
}

function setAppState(state) {
  AppState.currentState = state;
  return runAndFlush(() => AppState.addEventListener.mock.calls.forEach(([, emit]) => emit(state)));
}

describe('usePosition', () => {
  let app;
  beforeEach(async () => {
    AppState.addEventListener.mockClear();
    AppState.currentState = 'active';
    app = await renderLyricsCard('[00:01.00]One\n[00:10.00]Two\n[00:20.00]Three');
    await app.emitPosition(2000);
  });

  it('renders only the seek bar with its times while the lyrics line stays', async () => {
    expect(await recordRenders(app, 5000)).toEqual({ texts: ['0:05', '3:00'], iconCount: 0 });
  });

  it('also renders the previous and the new active line when it changes', async () => {
    expect(await recordRenders(app, 11_000)).toEqual({
      texts: ['0:11', '3:00', 'One', 'Two'],
      iconCount: 0,
    });
  });

  it('renders nothing in the background', async () => {
    await setAppState('background');
    expect(await recordRenders(app, 11_000)).toEqual({ texts: [], iconCount: 0 });
  });

  it('shows the latest position on return to the foreground', async () => {
    await setAppState('background');
    await app.emitPosition(11_000);
    await setAppState('active');
    expect(screen.getByTestId('elapsed-time')).toHaveTextContent('0:11');
  });
});
