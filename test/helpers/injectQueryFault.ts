export const QUERY_STATES = ['loading', 'query-error'];

/**
 * Runs in the page, whose database worker receives each statement as a message. A statement that
 * contains `sqlFragment` then stays pending if `state` is `loading`, and fails otherwise.
 */
export function injectQueryFault({ state, sqlFragment = '' }) {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    const sql = message.data?.source;
    if (!sql?.includes(sqlFragment)) postMessage.call(this, message);
    else if (state !== 'loading') throw new Error(`Injected fault in the statement: ${sql}`);
  };
}
