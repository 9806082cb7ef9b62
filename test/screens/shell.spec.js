import {expect, test} from './support/fixture';

test('a crash in one screen shows a way back', async ({app, page, faults}) => {
  await app.open();
  // Formats are kept once made, and making the sample library has made them.
  await app.reload();
  // Home must have made its own format, for pounds, before they break.
  await expect(page.getByText('£3.40').first()).toBeAttached();
  // Prices are drawn with a number format, so this breaks Purchases alone.
  await page.evaluate(() => {
    Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
      construct(Format, [locale, options]) {
        if (options?.currency) {
          throw new Error('Broken on purpose');
        }
        return new Format(locale, options);
      },
    });
  });
  await app.tap(/^Purchases/);
  await app.sees('Something went wrong');
  await app.sees('Error: Broken on purpose');
  const {buffer} = await app.download(() => app.tap('Share error log'));
  expect(String(buffer)).toContain('Showing a screen');
  await app.tap('Go back', /^Books/);
  await app.sees('Middlemarch');
  expect(faults.splice(0)).toEqual([
    expect.stringContaining('Broken on purpose'),
    expect.stringContaining('Showing a screen: Error: Broken on purpose'),
  ]);
  await app.reload();
  await app.tap('Settings', 'Error log');
  await app.sees('Showing a screen', 'Error: Broken on purpose');
  await app.tap('Clear');
  await app.sees('No errors');
});

test('Try again revives a note’s screen, and it still saves', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap(/^Inbox/, /^Boiler service/);
  await expect(app.editor).toBeVisible();
  await page.evaluate(() =>
    window.preview.store.notes.all[0].change({
      reminders: [{local_at: 'x', repeat: 'none'}],
    }),
  );
  await app.sees('Something went wrong');
  await page.evaluate(() =>
    window.preview.store.notes.all[0].change({reminders: []}),
  );
  app.expectErrors(/Invalid (time|reminders)/);
  await app.tap('Try again');
  await app.type('Title', 'Revived');
  await app.tap('Back');
  await app.sees('Revived');
});

test('a second tab says that Sheaf is open elsewhere', async ({
  app,
  context,
}) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Sheaf is open in another tab.')).toBeVisible({
    timeout: 30000,
  });
  await second.close();
  await app.tap(/^Books/);
  await app.sees('Middlemarch');
});

test('a wide window shows the phone beside a panel that drives it', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto('/');
  const phone = page.getByTitle('Sheaf', {exact: true});
  await expect(page.getByRole('heading', {name: 'Sheaf preview'})).toBeVisible({
    timeout: 30000,
  });
  expect((await phone.boundingBox()).width).toBeLessThan(450);
  await page.getByRole('button', {name: 'Run'}).click();
  await phone.contentFrame().getByRole('button', {name: 'Create note'}).click();
  await expect(
    phone.contentFrame().getByRole('textbox', {name: 'Title'}),
  ).toHaveValue('Dune');
});

test('Home’s folders stay where they first show', async ({app, page}) => {
  await app.open();
  await app.sees('Upcoming');
  await page.addInitScript(() => {
    window.tops = new Set();
    (function watch() {
      const row = document.querySelector('[aria-label^="Books,"]');
      if (row) {
        window.tops.add(row.getBoundingClientRect().top);
      }
      requestAnimationFrame(watch);
    })();
  });
  await app.reload();
  await app.sees('Upcoming');
  await page.evaluate(() => new Promise(requestAnimationFrame));
  expect(await page.evaluate(() => window.tops.size)).toBe(1);
});
