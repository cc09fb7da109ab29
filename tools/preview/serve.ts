import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { PREVIEW_FOLDER, PREVIEW_URL } from './address';

/** Serves the built preview, for the browser tests and the benchmark. Gives the way to stop. */
export default async function servePreview(): Promise<() => void> {
  const { hostname, port } = new URL(PREVIEW_URL);
  const server = createServer(sirv(PREVIEW_FOLDER)).listen(Number(port), hostname);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
