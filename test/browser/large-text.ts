/** Doubles all text, as a system font scale of 200% does. Stricter than a phone, where bars cap the scale. */
export async function doubleTextSize(page) {
  await page.evaluate(() => {
    const elements = [...document.querySelectorAll('[dir="auto"], input')].filter(
      // The timeline is a picture whose labels do not scale.
      (element) => element.closest('[role="img"]') === null,
    );
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: `${parseFloat(fontSize) * 2}px`, lineHeight: `${parseFloat(lineHeight) * 2}px` };
    });
    elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
  });
}

/** Returns the text of every element that overflows its own box or the viewport horizontally. */
export function findClippedTexts(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]:not(input)')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < 0 || right > window.innerWidth + 1 || element.scrollWidth > width + 1);
      })
      .map((element) => element.textContent),
  );
}
