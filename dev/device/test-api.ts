import type { DeviceState } from './device-state';

export type DocumentKind = 'receipt' | 'card';

/** What end-to-end tests call through `window.preview`. */
interface TestApi {
  getDeviceState(): DeviceState;
  setDeviceState(state: Partial<DeviceState>): void;
  /** Returns a JPEG data URL. */
  drawDocumentPhoto(lines: string[], kind: DocumentKind): string;
  /** Loads the resources that the preview otherwise requests on first use. */
  preloadResources(): Promise<void>;
}

declare global {
  interface Window {
    preview: TestApi;
  }
}
