import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';

async function clickAway(button) {
  const element = await button.elementHandle();
  await button.click();
  await element.waitForElementState('hidden');
}

/** The preview as a user meets it. A string names a control exactly. */
export default class App {
  constructor(page, faults) {
    this.faults = faults;
    this.page = page;
    this.keyboard = page.keyboard;
    this.brand = this.find('heading', 'Sheaf', {includeHidden: true});
    this.sheet = page.getByRole('dialog').last();
    this.editorFrame = page
      .getByTitle('Editor', {exact: true})
      .filter({visible: true});
    this.editor = this.editorFrame
      .contentFrame()
      .getByRole('textbox', {name: 'Note text'});
  }

  async open(path = '/') {
    await this.page.goto(path);
    await this.started();
  }

  async reload() {
    await this.page.reload();
    await this.started();
  }

  started() {
    return this.brand.waitFor({state: 'attached', timeout: 30000});
  }

  /** Excuses logged errors that the test has caused on purpose. */
  expectErrors(pattern) {
    expect(this.faults).toContainEqual(expect.stringMatching(pattern));
    this.faults.expected.push(pattern);
  }

  /** Calls one of the preview's controls. */
  control(name, ...args) {
    return this.page.evaluate(
      async call => {
        await window.preview[call.name](...call.args);
      },
      {name, args},
    );
  }

  /** Does not wait for the outcome, which may hang on a question. */
  openLink(url) {
    return this.page.evaluate(link => {
      window.preview.openLink(link);
    }, url);
  }

  /** Waits for the reads and writes that the app has begun. It saves nothing itself. */
  idle() {
    return this.page.evaluate(() => window.preview.idle());
  }

  /** The open note's writing as SQLite has it, once saved. */
  storedWriting() {
    return this.page.evaluate(() => window.preview.storedWriting());
  }

  /** Gives a function that says how many taps there have been since. */
  async countTaps() {
    await this.page.evaluate(() => {
      window.taps = 0;
      window.addEventListener('pointerdown', () => (window.taps += 1), true);
    });
    return () => this.page.evaluate(() => window.taps);
  }

  async throttle(rate) {
    this.devtools ??= await this.page.context().newCDPSession(this.page);
    await this.devtools.send('Emulation.setCPUThrottlingRate', {rate});
  }

  find(role, name, options) {
    return this.page.getByRole(role, {name, exact: true, ...options});
  }

  button(name) {
    return this.find('button', name);
  }

  box(name) {
    return this.find('textbox', name);
  }

  chooser(name) {
    return this.find('combobox', name);
  }

  text(words) {
    return this.page.getByText(words, {exact: true}).filter({visible: true});
  }

  async sees(...texts) {
    for (const words of texts) {
      await expect(this.text(words).first()).toBeVisible();
    }
  }

  /** A note opens once it is read, so until then its screen's buttons are another's. */
  async tap(...names) {
    for (const name of names) {
      await this.idle();
      const button = this.button(name);
      // Back first waits for the editor's last keys.
      await (name === 'Back' ? clickAway(button) : button.click());
    }
  }

  async type(name, text) {
    await this.box(name).click();
    await this.box(name).fill(text);
  }

  /** Taps a button that closes the top sheet, and waits until it has gone. */
  answer(name) {
    return clickAway(this.sheet.getByRole('button', {name, exact: true}));
  }

  pick(item) {
    return this.find('menuitem', item)
      .or(this.find('menuitemcheckbox', item))
      .click();
  }

  async menu(button, item) {
    await this.tap(button);
    await this.pick(item);
  }

  /** Fills in the date or time picker that is showing. */
  async pickMoment(mode, text) {
    await this.page.getByLabel(`Choose a ${mode}`).fill(text);
    await this.tap('OK');
  }

  async chooseFiles(button, files) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(button),
    ]);
    await chooser.setFiles(files);
  }

  async download(start) {
    const [file] = await Promise.all([
      this.page.waitForEvent('download'),
      start(),
    ]);
    return {
      name: file.suggestedFilename(),
      buffer: await readFile(await file.path()),
    };
  }

  /** Expects these texts from top to bottom. Lists reuse rows, so the page's own order says nothing. */
  async seesInOrder(...texts) {
    await expect(async () => {
      const placed = [];
      for (const words of texts) {
        placed.push({words, ...(await this.text(words).first().boundingBox())});
      }
      expect(
        placed
          .reverse()
          .sort((a, b) => a.y - b.y)
          .map(it => it.words),
      ).toEqual(texts);
    }).toPass({timeout: 10000});
  }
}
