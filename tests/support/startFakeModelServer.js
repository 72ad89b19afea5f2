import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Returns a valid item of a model's sentence or photo answer; `fields` replaces its fields. */
export const createModelItem = (name, fields) => ({
  name,
  englishName: name,
  count: 1,
  unit: 'serving',
  size: 'normal',
  ingredients: [],
  ...fields,
});

/**
 * Starts a chat completion server on loopback. Each request body is added to `requests` and
 * answered with the result of `server.createAnswer(body)`: `{content, finishReason?, status?}`,
 * where `content` is sent as JSON unless it is a string.
 */
export async function startFakeModelServer() {
  const httpServer = createServer(async (request, response) => {
    const body = await json(request);
    server.requests.push(body);
    const { content, finishReason = 'stop', status = 200 } = await server.createAnswer(body);
    const message = { content: typeof content === 'string' ? content : JSON.stringify(content) };
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ choices: [{ message, finish_reason: finishReason }] }));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const server = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    requests: [],
    createAnswer: () => ({ content: { items: [createModelItem('Banana')] } }),
    close() {
      httpServer.closeAllConnections();
      return once(httpServer.close(), 'close');
    },
  };
  return server;
}
