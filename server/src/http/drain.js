/**
 * Makes replies sent during `app.close()` end their connection. Fastify closes
 * only the connections that are idle when shutdown starts, so a request in
 * flight would otherwise delay it by the whole keep-alive timeout.
 */
export function drainConnectionsOnClose(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}
