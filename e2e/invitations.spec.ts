import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { buildCommandLine } from '../server/testing/commandLine';
import { expect, test } from './support';

test.use({ subPath: '/capture' });

test('from a staff list and a printed slip to a sent document @long', async ({
  app,
  page,
  context,
  server,
  faultProxy,
}) => {
  const commandLine = await buildCommandLine();
  const user = (...args) => commandLine.run(['user', ...args, '--data', server.data.root]).stdout;
  const invite = (...args) => user('invite', ...args, '--address', app.url);
  const linkFor = (name) => /https:\S+/.exec(invite(name))![0];
  const choose = async (password) => {
    await app.fill({ 'New password': password, 'Repeat new password': password });
    await app.tap(/^Save password/);
  };
  const [staff, sheet] = ['staff.csv', 'slips.html'].map((name) =>
    path.join(server.data.root, name),
  );

  try {
    await writeFile(
      staff,
      "Crew, 2027\n\nUser Name;Full Name\njosé.o'neil;José <b>O'Neil\nlee;Ann Lee\n",
    );
    expect(user('import', staff)).toContain('2 added');
    invite('--all', '--sheet', sheet);

    const paper = await context.newPage();
    await paper.setViewportSize({ width: 800, height: 1000 });
    await paper.goto(pathToFileURL(sheet).href);
    const slip = paper.getByRole('article').filter({ hasText: "José <b>O'Neil" });
    const { data, info } = await sharp(await slip.screenshot())
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const link = jsQR(new Uint8ClampedArray(data), info.width, info.height)!.data;
    await paper.close();

    await test.step('the reply to the chosen password is lost, and a second try gets in', async () => {
      await page.goto(link);
      await expect(app.text(app.url)).toBeVisible();
      await expect(app.text("josé.o'neil")).toBeVisible();
      await expect(app.button('Open in the installed app')).toBeVisible();
      expect(page.url()).toBe(`${app.url}/`);
      await page.reload();
      const mend = faultProxy.inject(/^POST .*sessions$/, 'dropReply');
      await choose('first password');
      await expect(app.text('Server not reachable')).toBeVisible();
      mend();
      await app.tap(/^Save password/);
      await expect(app.home).toBeVisible();
      await app.captureJobPhoto();
      await app.waitUntilAllSent();
      expect((await server.delivered())[0].index.username).toBe("josé.o'neil");
      expect(server.logged.join()).not.toContain(link.split('invite=')[1]);
    });

    await test.step('a used link leads its owner Home, and a new one can be put away', async () => {
      await page.goto('about:blank');
      await page.goto(link);
      await expect(app.text('You are signed in already')).toBeVisible();
      await expect(app.home).toBeVisible();
      await page.goto(linkFor("josé.o'neil"));
      await app.tap('Cancel');
      await page.reload();
      await app.goTo('Settings');
      await app.tap('Back');
      await expect(app.home).toBeVisible();
    });

    await test.step('the password is changed in Settings', async () => {
      await app.goTo('Settings');
      await app.tap('Change password');
      await app.fill({ 'Current password': 'second password' });
      await choose('third password');
      await expect(app.text('That is not your current password')).toBeVisible();
      await app.fill({ 'Current password': 'first password' });
      await app.tap('Save password');
      await expect(app.text('Password changed')).toBeVisible();
      await app.tap('Back');
    });

    await test.step('a link for someone else asks first, and the draft is kept', async () => {
      await app.tap('Job photo');
      await app.shoot();
      await app.tap('Back');
      await page.goto('about:blank');
      await page.goto(linkFor('lee'));
      await choose('ann’s password');
      await expect(app.heading('Switch to lee?')).toBeVisible();
      expect(user('list')).toMatch(/lee .*no password yet/);
      await app.tap('Switch user');
      await app.goTo('Settings');
      await expect(app.text('Ann Lee')).toBeVisible();
      await app.tap(/^Switch user/);
      await app.tap('Forgot password?');
      await app.tap('OK');
      await app.signIn("josé.o'neil", 'third password');
      await expect(app.button(/^Continue draft/)).toBeVisible();
    });
  } finally {
    await commandLine.remove();
  }
});
