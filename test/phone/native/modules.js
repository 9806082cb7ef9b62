/** An error as a native module rejects with it. */
export const rejection = (code, message = code) =>
  Object.assign(new Error(message), {code});

/** Methods whose only effect is on what is drawn or heard. */
export const unobserved = names =>
  Object.fromEntries(names.split(' ').map(name => [name, () => {}]));

export const EMITTER = unobserved('addListener removeListeners');

export const constants = values => ({...values, getConstants: () => values});

/** Passes promises into the app's realm, and makes a fault of any unknown call. */
export function strictModule(phone, runtime, name, members) {
  const {realm} = runtime;
  const reply = (answer, value) =>
    realm.setTimeout(() => {
      runtime.calls_waiting -= 1;
      answer(value);
    });
  const settle = promise =>
    new realm.Promise((resolve, reject) => {
      runtime.calls_waiting += 1;
      promise.then(
        value => reply(resolve, runtime.copyIn(value)),
        ({code, message}) =>
          reply(reject, Object.assign(new realm.Error(message), {code})),
      );
    });
  const method =
    key =>
    (...args) => {
      if (!members[key]) {
        phone.faults.push(`Unknown native call: ${name}.${key}`);
      }
      const result = members[key]?.(...args);
      return result instanceof Promise ? settle(result) : result;
    };
  return new Proxy(members, {
    get: (target, key) =>
      typeof members[key] === 'function' ||
      (!(key in members) && /^(?!then$)[a-z]/.test(String(key)))
        ? method(key)
        : members[key],
  });
}
