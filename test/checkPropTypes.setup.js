// React 19 ignores propTypes, so Jest checks them as each element is created.
jest.mock('react/jsx-runtime', () => {
  const { checkPropTypes } = jest.requireActual('prop-types');
  const runtime = jest.requireActual('react/jsx-runtime');
  const addCheck = (createElement) => (type, props, key) => {
    // memo() keeps the component that it wraps in `type`.
    const { propTypes, name } = type.type ?? type;
    if (propTypes) checkPropTypes(propTypes, props, 'prop', name);
    return createElement(type, props, key);
  };
  return { ...runtime, jsx: addCheck(runtime.jsx), jsxs: addCheck(runtime.jsxs) };
});

// checkPropTypes reports a failure only through console.error.
const failures = [];
const printError = console.error;
console.error = (message, ...parameters) => {
  if (String(message).includes('Failed prop type')) failures.push(message);
  else printError(message, ...parameters);
};

afterEach(() => expect(failures.splice(0)).toEqual([]));
