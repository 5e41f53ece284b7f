const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab']
  .map(role => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();

const MIN_TARGET_SIZE = 44;

/** Describes each visible control that has no accessible name or is too small for a thumb. */
export default async function findControlProblems(page) {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll(elements =>
    elements
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map(element => ({
        name: (element.ariaLabel ?? element.innerText).trim(),
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
  return controls
    .filter(
      // An icon is a private-use character, so a name needs a letter or a digit.
      ({ name, width, height }) =>
        !/[\p{L}\p{N}]/u.test(name) || Math.min(width, height) < MIN_TARGET_SIZE,
    )
    .map(({ name, width, height }) => `"${name}" is ${width} × ${height}`);
}
