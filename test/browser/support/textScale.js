/* Both functions run in the page. */

/**
 * Scales text as a phone's setting does, which a browser lacks. `maxScales`
 * maps a font size to its maxFontSizeMultiplier. Icons do not scale.
 */
export function scaleText({ scale, maxScales }) {
  function scaleElement(element) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, maxScales[parseInt(fontSize)] ?? scale);
    element.dataset.scaled = true;
    if (!fontFamily.includes('Icons')) {
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }
  const scaleElements = () =>
    document
      .querySelectorAll('[dir="auto"]:not([data-scaled])')
      .forEach(scaleElement);
  new MutationObserver(scaleElements).observe(document, {
    childList: true,
    subtree: true,
  });
}

/** Lists the text that overflows its own box or the side of the screen. */
export function listClippedTexts() {
  const elements = document.querySelectorAll(
    '[dir="auto"]:not(input, [aria-hidden="true"], [aria-hidden="true"] *)',
  );
  return [...elements]
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return (
        left < 0 ||
        right > innerWidth ||
        element.scrollWidth > element.clientWidth + 1
      );
    })
    .map(element => element.textContent);
}
