import { Axios } from 'axios';

// oxlint-disable-next-line typescript/unbound-method -- It is called with its `this`.
const { request } = Axios.prototype;

/** Call it before the launch. What it returns holds back matching requests, until they are let go. */
export function interceptRequests(pattern: RegExp) {
  let held: Promise<void> | undefined;
  jest.spyOn(Axios.prototype, 'request').mockImplementation(async function (config) {
    if (pattern.test(`${config.method.toUpperCase()} ${config.url}`)) await held;
    return request.call(this, config);
  });
  return () => {
    const { promise, resolve } = Promise.withResolvers<void>();
    held = promise;
    return resolve;
  };
}
