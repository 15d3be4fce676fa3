/** Caches a pure function of one primitive argument. */
export function memoize(computeValue) {
  const values = new Map();
  return key => {
    if (!values.has(key)) {
      values.set(key, computeValue(key));
    }
    return values.get(key);
  };
}
