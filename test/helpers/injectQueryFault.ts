export const QUERY_STATES = ['loading', 'query-error'];

/**
 * Runs in the page, whose database worker receives each statement as a message. A statement that
 * contains `sqlFragment` then stays pending if `state` is `loading`, and fails otherwise.
 * `firstParameter` selects the statement by its first bound value instead.
 */
export function injectQueryFault({ state, sqlFragment = '', firstParameter = null }) {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    const { source: sql, bindParams = {} } = message.data ?? {};
    const isMatch = firstParameter ? bindParams[0] === firstParameter : sql?.includes(sqlFragment);
    if (!isMatch) postMessage.call(this, message);
    else if (state !== 'loading')
      throw new Error(`Injected fault in the statement: ${sql ?? firstParameter}`);
  };
}
