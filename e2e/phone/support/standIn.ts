const isMethodName = (name) => typeof name === 'string' && /^(?!then$)[a-z]/.test(name);

/** A native module with these members, whose other methods do nothing. */
export const standIn = (members = {}, constants = {}) =>
  new Proxy(Object.assign(members, { getConstants: () => constants }), {
    get(known, name) {
      if (name in known || !isMethodName(name)) return known[name];
      return name.endsWith('Async') ? async () => null : () => undefined;
    },
  });

/** Modules by name. One that is not listed is made up, unless a release build lacks it too. */
export const registry = (modules, absent, makeUp) =>
  new Proxy(modules, {
    get(known, name) {
      if (name in known) return known[name];
      if (typeof name === 'string' && !absent.test(name)) return (known[name] = makeUp());
    },
  });
