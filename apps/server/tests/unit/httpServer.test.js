import { EventEmitter, once } from 'node:events';
import { expect, it } from 'vitest';
import { startHttpServer } from '../../lib/httpServer.js';

it('finishes a request in progress before it closes', async () => {
  const events = new EventEmitter();
  const holdRequest = (request, response) => events.emit('request', response);
  const { port, closeServer } = await startHttpServer(holdRequest, { host: '127.0.0.1', port: 0 });
  const responseText = fetch(`http://127.0.0.1:${port}`).then((response) => response.text());
  const [heldResponse] = await once(events, 'request');

  setTimeout(() => heldResponse.end('finished'), 300);
  await closeServer();

  expect(await responseText).toBe('finished');
});
