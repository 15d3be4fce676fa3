/** Returns `assertField(isValid, fieldName)` for data read from `sourceName`. */
export function createFieldAssertion(sourceName) {
  return function assertField(isValid, fieldName) {
    if (!isValid) {
      throw new TypeError(
        `The ${sourceName} has no valid "${fieldName}" field.`,
      );
    }
  };
}
