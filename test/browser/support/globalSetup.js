import { buildPreview } from './stack.js';

// A development build, so that React's warnings reach the console.
export default function setUpTests() {
  return buildPreview('development');
}
