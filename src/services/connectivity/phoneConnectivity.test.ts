import { DeviceEventEmitter } from 'react-native';
import { createPhoneConnectivity } from './phoneConnectivity';

// The library's own JavaScript runs, on a native module that reports what iOS does.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
  configure() {},
  addListener() {},
  removeListeners() {},
}));
jest.useFakeTimers();

async function subscribe() {
  const states = [];
  const subscription = createPhoneConnectivity().onChange((isOnline) => states.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { states, subscription };
}

function emitState(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected });
}

describe('createPhoneConnectivity', () => {
  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockImplementation(() => new Promise(() => {}));
  });

  it('reports the current state, then a change', async () => {
    const { states } = await subscribe();

    emitState(false);

    expect([states[0], states.at(-1)]).toEqual([true, false]);
  });

  it('reports an unknown state as online', async () => {
    const { states } = await subscribe();
    emitState(false);

    emitState(null);

    expect(states.at(-1)).toBe(true);
  });

  it('stops reporting after the subscription is removed', async () => {
    const { states, subscription } = await subscribe();

    subscription.remove();
    emitState(false);

    expect(states).not.toContain(false);
  });

  it('contacts no server', async () => {
    await subscribe();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(fetch).not.toHaveBeenCalled();
  });
});
