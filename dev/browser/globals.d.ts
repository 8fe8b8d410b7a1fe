/// <reference types="vite/client" />

interface Window {
  /** Adds the sample tracks to the library. Set on the app's window for the panel and the tests. */
  importSampleMusic(): Promise<void>;
}
