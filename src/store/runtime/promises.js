/** Resolves to whether `promise` fulfils, for failures that become state. */
export function isFulfilled(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}
