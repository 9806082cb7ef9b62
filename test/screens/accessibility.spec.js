import axe from 'axe-core';
import {expect, test} from './support/fixture';
import TOURS from './support/tours';

const INKS = {dark: 'rgb(233, 237, 241)', light: 'rgb(21, 27, 35)'};

/** Waits until a sheet, if one is rising, has stopped. */
async function settled(app) {
  if (await app.find('heading').and(app.sheet.locator('*')).count()) {
    await app.sheet.getByRole('button', {name: 'Close'}).click({trial: true});
  }
}

async function graveFaults() {
  // The sheet library's own Modal takes no name, and is a dialog only in a browser.
  const isSheetWrapper = (rule, {html}) =>
    rule === 'aria-dialog-name' && html.startsWith('<div aria-modal');
  const {violations} = await window.axe.run({resultTypes: ['violations']});
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) =>
      nodes
        .filter(node => !isSheetWrapper(id, node))
        .map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Text and controls that pass an edge of the window, outside anything made to scroll sideways. */
function overflowing() {
  const scrollsSideways = element =>
    !!element &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const parts = [
    ...document.querySelectorAll('[dir=auto], [role], input, textarea, iframe'),
  ];
  return parts
    .filter(element => {
      const {left, right, width} = element.getBoundingClientRect();
      return (
        width > 0 &&
        (left < -1 || right > window.innerWidth + 1) &&
        !scrollsSideways(element.parentElement)
      );
    })
    .map(element => element.ariaLabel ?? element.textContent)
    .concat(
      document.documentElement.scrollWidth > window.innerWidth
        ? ['The page']
        : [],
    );
}

async function lengthenNames(app) {
  const long = name => name.padEnd(60, 'w');
  await app.tap(/^Books/);
  await app.menu('More', 'Edit folder');
  await app.type('Folder name', long('Books'));
  await app.tap(/^Author/);
  await app.type('Field name', long('Author'));
  await app.answer('Done');
  await app.tap('Save', /^Sort: /);
  await app.answer(/^Author/);
  await app.tap(/^Middlemarch/);
  await app.type('Title', long('Middlemarch'));
  await app.type(long('Author'), long('George'));
  await app.tap('Add tag');
  await app.type('Tag', long('tag'));
  await app.tap('Back', 'Back');
}

for (const [part, tour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in ${part}, light or dark`, async ({
    app,
    page,
  }) => {
    test.slow();
    // Axe misreads a row that is partly out of view, so all of a screen must fit.
    await page.setViewportSize({width: 390, height: 1300});
    // In every frame, so that the editor's page is checked too.
    await page.addInitScript(axe.source);
    await app.open();
    await tour(app, async name => {
      await settled(app);
      for (const [colorScheme, ink] of Object.entries(INKS)) {
        await page.emulateMedia({colorScheme});
        await expect(app.brand).toHaveCSS('color', ink);
        expect
          .soft(await page.evaluate(graveFaults), `${name}, ${colorScheme}`)
          .toEqual([]);
      }
    });
  });

  test(`nothing overflows a narrow phone in ${part}, with long names`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 640});
    await app.open();
    await lengthenNames(app);
    await tour(app, async name => {
      await settled(app);
      expect.soft(await page.evaluate(overflowing), name).toEqual([]);
    });
  });
}
