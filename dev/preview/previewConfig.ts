/** Written by the script that starts the servers. */
export interface PreviewConfig {
  ports: { api: number; inbox: number; upstreamStub: number };
  startPosition: { lon: number; lat: number };
}

declare global {
  interface Window {
    previewConfig: PreviewConfig;
  }
}

export const { previewConfig } = window;

export function getLocalUrl(server: keyof PreviewConfig['ports']): string {
  return `http://${window.location.hostname}:${previewConfig.ports[server]}`;
}
