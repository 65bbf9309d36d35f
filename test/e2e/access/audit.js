/* global axe */
const { expect } = require('@playwright/test');

const PAGE_COLOURS = { light: 'rgb(245, 242, 235)', dark: 'rgb(14, 21, 18)' };

async function axeViolations(runOnly) {
  const { violations } = await axe.run(
    { exclude: ['.dev-panel'] },
    { runOnly, resultTypes: ['violations'], preload: false },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Controls under 44 px, and whatever sticks out sideways from the screen or its own box once text is doubled. */
function layoutFaults() {
  const inView = (selector) =>
    [...document.querySelectorAll(`:is(${selector}):not([inert] *, .dev-panel *)`)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const controls = inView('button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]');
  const small = controls.filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44);

  function sticksOut(element) {
    const [own, parent] = [element, element.parentElement].map((each) => each.getBoundingClientRect());
    const spills = element.scrollWidth > element.clientWidth + 1 && getComputedStyle(element).overflowX === 'visible';
    return spills || own.left < parent.left - 1 || own.right > parent.right + 1;
  }
  document.documentElement.style.fontSize = '200%';
  const clipped = [...controls, ...inView('[dir=auto]')].filter(sticksOut);
  document.documentElement.style.fontSize = '';
  return [...small.map((each) => `under 44 px: ${nameOf(each)}`), ...clipped.map((each) => `clipped: ${nameOf(each)}`)];
}

/** Returns a tour's `stop`. A theme changes only colours, so every rule runs in one and contrast in the other too. */
async function auditor(page) {
  await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
  let colorScheme = 'light';
  return async (name, ready) => {
    await expect(ready).toBeInViewport();
    // A control is dimmed for a moment after its tap.
    await expect(page.locator(':active')).toHaveCount(0);
    const faults = await page.evaluate(axeViolations);
    colorScheme = colorScheme === 'light' ? 'dark' : 'light';
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('main').last()).toHaveCSS('background-color', PAGE_COLOURS[colorScheme]);
    faults.push(...(await page.evaluate(axeViolations, ['color-contrast'])), ...(await page.evaluate(layoutFaults)));
    expect.soft(faults, name).toEqual([]);
  };
}

module.exports = { auditor };
