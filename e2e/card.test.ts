import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { formatShortCode } from '@loyalty/shared/rules/codes';
import { expect, test } from 'vitest';
import { findOnPath } from '../scripts/lib/programs';
import { newAccount } from './support/accounts';
import { serveApp } from './support/app';
import { decodeQr } from './support/qr';

const { server, openPhone } = await serveApp();

async function save(phone, format) {
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    phone.getByRole('button', { name: `Save as ${format}` }).click(),
  ]);
  return readFileSync(await download.path());
}

test('the app opens offline from a cold start, and stores nothing of the API', async () => {
  const customer = await newAccount(server.origin);
  const phone = await openPhone({ signedInAs: customer, serviceWorkers: 'allow' });
  await expect.poll(() => phone.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await phone.reload();
  await phone.getByRole('tab', { name: 'Profile' }).waitFor();
  const devtools = await phone.context().newCDPSession(phone);
  expect((await devtools.send('Page.getAppManifest')).errors).toEqual([]);
  await devtools.send('Network.clearBrowserCache');
  await phone.goto('about:blank');
  await phone.context().setOffline(true);

  await phone.goto(server.origin);
  await expect.poll(async () => decodeQr(await phone.screenshot())).toBe(customer.user.qrToken);
  await phone.goto(`${server.origin}/print`);
  expect((await save(phone, 'PDF')).toString('latin1')).toMatch(/^%PDF/);

  const stored = await phone.evaluate(async () => {
    const [name] = await caches.keys();
    return (await (await caches.open(name)).keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(stored).toContain('/manifest.webmanifest');
  expect(stored.filter((path) => path.startsWith('/api'))).toEqual([]);
});

test.runIf(process.env.CI || findOnPath('pdftoppm'))(
  'the PDF measures 85.6 × 54 mm, and its QR scans',
  async () => {
    const customer = await newAccount(
      server.origin,
      '寿限無寿限無五劫の擦り切れ海砂利水魚の水行末'.repeat(2),
    );
    const input = await save(await openPhone({ signedInAs: customer, path: '/print' }), 'PDF');
    const info = execFileSync('pdfinfo', ['-'], { input, encoding: 'utf8' });
    const points = info.match(/Page size:\s+([\d.]+) x ([\d.]+)/).slice(1);
    expect(points.map((length) => ((length * 25.4) / 72).toFixed(1))).toEqual(['85.6', '54.0']);
    expect(info).toMatch(/Pages:\s+1\n/);
    const page = execFileSync('pdftoppm', ['-png', '-r', '200', '-'], { input, maxBuffer: Infinity });
    expect(decodeQr(page)).toBe(customer.user.qrToken);
  },
);

test('the PNG scans, and replacing the card changes its QR and short code', async () => {
  const customer = await newAccount(server.origin, '<i>Jo</i>');
  const phone = await openPhone({ signedInAs: customer, path: '/print', colorScheme: 'dark' });
  await phone.getByText('<i>Jo</i>').last().waitFor();
  expect(decodeQr(await save(phone, 'PNG'))).toBe(customer.user.qrToken);

  await phone.getByRole('button', { name: 'Replace my card' }).click();
  const [reply] = await Promise.all([
    phone.waitForResponse('**/me/card'),
    phone.getByRole('button', { name: 'Replace card' }).click(),
  ]);
  const { qrToken, shortCode } = await reply.json();
  expect(qrToken).not.toBe(customer.user.qrToken);
  await phone.getByText(formatShortCode(shortCode)).last().waitFor();
  expect(await phone.getByText(formatShortCode(customer.user.shortCode)).count()).toBe(0);
  expect(decodeQr(await save(phone, 'PNG'))).toBe(qrToken);
});
