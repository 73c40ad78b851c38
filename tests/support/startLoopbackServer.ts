import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const openServers = [];

/** Starts an HTTP server on 127.0.0.1 that records each request, then calls `sendResponse`. */
export async function startLoopbackServer(sendResponse) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    sendResponse(response);
  });
  openServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}

export function startJsonServer(status, body) {
  return startLoopbackServer((response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body)),
  );
}

export function closeLoopbackServers() {
  for (const server of openServers.splice(0)) server.close().closeAllConnections();
}
