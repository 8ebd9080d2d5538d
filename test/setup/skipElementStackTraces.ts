// React's development build captures a stack trace for each element, which only its warnings use.
function mockWithoutStackTrace(createElement) {
  return (...args) => {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    try {
      return createElement(...args);
    } finally {
      Error.stackTraceLimit = stackTraceLimit;
    }
  };
}

jest.mock('react', () => {
  const react = jest.requireActual('react');
  return { ...react, createElement: mockWithoutStackTrace(react.createElement) };
});

jest.mock('react/jsx-runtime', () => {
  const { Fragment, jsx, jsxs } = jest.requireActual('react/jsx-runtime');
  return { Fragment, jsx: mockWithoutStackTrace(jsx), jsxs: mockWithoutStackTrace(jsxs) };
});
