/** The app as a user handles it. Its locators skip the screens that stay mounted beneath the one in view. */
class AppDriver {
  constructor(page) {
    this.page = page;
    this.panel = page.getByRole('complementary', { name: 'Dev panel' });
    this.patientPage = this.id('patient-page');
    this.patientName = this.patientPage.getByTestId('page-name');
  }

  inView(locator) {
    return locator.and(this.page.locator(':not([inert] *)')).filter({ visible: true });
  }

  id(testId) {
    return this.inView(this.page.getByTestId(testId));
  }

  text(text) {
    return this.inView(this.page.getByText(text));
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  field(name) {
    return this.role('textbox', name);
  }

  row(name) {
    return this.id('patient-row').filter({ hasText: name });
  }

  async load(sample) {
    await this.page.goto(`/?sample=${sample}`);
    await this.id('area-row').first().waitFor({ timeout: 80_000 });
  }

  /** Loads a sample and opens its first area. */
  async openList(sample = 'demo') {
    await this.load(sample);
    await this.id('area-row').first().tap();
    await this.id('list-import').waitFor();
  }

  async openPatient(name) {
    await this.row(name).getByTestId('patient-name').tap();
    await this.patientName.filter({ hasText: name }).waitFor();
  }

  /** From an area's list. Each patient maps field labels to text. */
  async addPatients(...patients) {
    await this.button('New patient').tap();
    for (const [index, details] of patients.entries()) {
      await this.page.locator('input[aria-label="Name"]:focus').waitFor();
      for (const [label, text] of Object.entries(details)) await this.field(label).fill(text);
      await this.button(index < patients.length - 1 ? 'Save and add another' : 'Save').tap();
      await this.text(/^Added/)
        .filter({ hasText: details.Name })
        .waitFor();
    }
    await this.id('list-search').waitFor();
  }

  /** Opens the dev panel's device controls, and returns the panel. */
  async device() {
    const toggle = this.panel.getByRole('button', { name: 'Device' });
    if ((await toggle.getAttribute('aria-expanded')) === 'false') await toggle.dispatchEvent('click');
    return this.panel;
  }

  /** `step` is a clock button's label: "+1 min", "+1 h", "+1 day" or "−1 h". */
  async moveClock(step) {
    await (await this.device()).getByRole('button', { name: step }).dispatchEvent('click');
  }

  /** Takes no focus from a field, as leaving a phone app doesn't. */
  leave() {
    return this.panel.getByRole('button', { name: 'Leave app' }).dispatchEvent('click');
  }

  comeBack() {
    return this.panel.getByRole('button', { name: 'Return to app' }).dispatchEvent('click');
  }

  /** How many taps some steps take. */
  async countTaps(steps) {
    await this.page.evaluate(() => {
      window.taps = 0;
      window.countTap ??= () => (window.taps += 1);
      addEventListener('pointerdown', window.countTap, true);
    });
    await steps();
    return this.page.evaluate(() => window.taps);
  }

  clipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Two taps on one spot. The page times the second, so a busy machine can't stretch them into two single taps. */
  async doubleTap(target, gapMs = 150) {
    await this.page.evaluate((delay) => {
      window.secondTap = new Promise((done) => {
        const again = ({ clientX, clientY }) =>
          setTimeout(() => {
            const click = new MouseEvent('click', { bubbles: true, detail: 1, clientX, clientY });
            done(document.elementFromPoint(clientX, clientY).dispatchEvent(click));
          }, delay);
        addEventListener('click', again, { once: true, capture: true });
      });
    }, gapMs);
    await target.tap();
    await this.page.evaluate(() => window.secondTap);
  }

  /** A real touch drag by `dx` and `dy`. It starts at `from`, a share of the target's width and height. */
  async drag(target, { dx = 0, dy = 0, from = [0.5, 0.5], ms = 120, holdMs = 0, restMs = 0 }) {
    await this.page.getByTestId('tap-shield').waitFor({ state: 'detached' });
    const box = await target.boundingBox();
    const [x, y] = [box.x + box.width * from[0], box.y + box.height * from[1]];
    this.touch ??= await this.page.context().newCDPSession(this.page);
    // The events carry their own times, so a busy machine doesn't change the gesture's speed.
    let timestamp = Date.now() / 1000;
    const send = async (type, touchPoints, afterMs) => {
      timestamp += afterMs / 1000;
      await new Promise((resolve) => setTimeout(resolve, afterMs));
      await this.touch.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    };
    const steps = dx || dy ? 8 : 0;
    await send('touchStart', [{ x, y }], 0);
    for (let step = 1; step <= steps; step += 1) {
      await send(
        'touchMove',
        [{ x: x + (dx * step) / steps, y: y + (dy * step) / steps }],
        ms / steps + (step === 1 ? holdMs : 0),
      );
    }
    await send('touchEnd', [], restMs);
  }

  swipe(target, towards, options) {
    const leftwards = towards === 'left';
    return this.drag(target, { dx: leftwards ? -220 : 220, from: [leftwards ? 0.75 : 0.25, 0.5], ...options });
  }
}

module.exports = { AppDriver };
