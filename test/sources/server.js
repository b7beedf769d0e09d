import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** An HTTP server on loopback for the tests of one file. */
export function serveOnLoopback() {
  const site = {
    url: '',
    requests: [],
    respond: response => response.end(),
    reply(body, type = 'application/json', status = 200) {
      const bytes = type === 'application/json' ? JSON.stringify(body) : body;
      site.respond = response =>
        response.writeHead(status, { 'content-type': type }).end(bytes);
    },
  };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    site.requests.push({ method, url, headers, body: await text(request) });
    site.respond(response.setHeader('connection', 'close'));
  });

  beforeAll(async () => {
    await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
    site.url = `http://127.0.0.1:${server.address().port}`;
  });
  afterEach(() => {
    site.requests = [];
    server.closeAllConnections();
  });
  afterAll(() => new Promise(resolve => server.close(resolve)));
  return site;
}
