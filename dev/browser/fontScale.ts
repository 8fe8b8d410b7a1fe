import { Dimensions } from 'react-native';

/**
 * Emulates the phone's font scale setting: dispatch a `fontscalechange` event on `window`, with
 * the scale as its `detail`. Chromium applies `text-size-adjust` only while it emulates a phone.
 */
export function enableFontScaleEmulation(): void {
  let fontScale = 1;
  // react-native-web always reports 1. This listener is registered before those of the app.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  addEventListener('fontscalechange', (event) => {
    fontScale = (event as CustomEvent<number>).detail;
    document.documentElement.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
    visualViewport?.dispatchEvent(new Event('resize'));
  });
}
