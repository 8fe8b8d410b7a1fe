/** Returns the error with which React Native rejects the promise of a native module. */
export function createNativeError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}
