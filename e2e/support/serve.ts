import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** A page of the app's origin that does not open the database. */
export const BLANK_PAGE = '/blank.html';

/** Serves an exported build on a free loopback port. */
export async function serve(folder: string) {
  const files = sirv(folder, { single: true, etag: true, maxAge: 3600 });
  const server = createServer((request, response) => {
    if (request.url === BLANK_PAGE) response.setHeader('Content-Type', 'text/html').end('<!doctype html>');
    else files(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
