import { existsSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';

import { LOOPBACK_ADDRESS, startHttpServer } from './network';
import { PREVIEW_EXPORT_DIRECTORY } from './paths';

export interface PreviewServer {
  origin: string;
  /** Separate from start-up, because the API must first be told this server's origin. */
  setApiUrl: (apiUrl: string) => void;
  stop: () => Promise<void>;
}

/** Serves the last export of the browser preview. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (!existsSync(path.join(PREVIEW_EXPORT_DIRECTORY, 'index.html'))) {
    throw new Error('The preview has not been exported. Run: npm run build:preview');
  }
  const serveFile = sirv(PREVIEW_EXPORT_DIRECTORY, { single: true, etag: true });
  let apiBaseUrl = '';
  const { port, stop } = await startHttpServer((request, response) => {
    if (request.url !== '/preview-config.json') return serveFile(request, response);
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify({ apiBaseUrl }));
  });
  return {
    origin: `http://${LOOPBACK_ADDRESS}:${port}`,
    setApiUrl(apiUrl) {
      apiBaseUrl = apiUrl;
    },
    stop,
  };
}
