export function waitForTimeout(timeoutMs) {
  return new Promise(resolve => setTimeout(resolve, timeoutMs));
}
