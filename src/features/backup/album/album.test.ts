import { expect, test } from 'vitest';

import { renderTestAlbum } from '../../../../test/support/backups';
import { newJournal, seedEntries } from '../../../../test/support/journal';

const renderEntries = async (entries, locale?: string) =>
  renderTestAlbum(await seedEntries(await newJournal(), entries), locale);

test.each(['note', 'placeName'])('HTML in %s is escaped', async (field) => {
  const html = await renderEntries([
    { dayKey: '2026-06-01', [field]: `</p><script>alert("1")</script> & '` },
  ]);
  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;/p&gt;&lt;script&gt;alert(&quot;1&quot;)&lt;/script&gt; &amp; &#39;');
});

test('the index links to exactly the months that have entries', async () => {
  const days = ['2015-05-04', '2026-01-31', '2026-01-31', '2026-06-01'];
  const html = await renderEntries(days.map((dayKey) => ({ dayKey })));
  const expectedMonths = ['2015-05', '2026-01', '2026-06'];
  expect(html.match(/(?<=href="#)\d+-\d+/g)).toEqual(expectedMonths);
  expect(html.match(/(?<=<section id=")[\d-]+/g)).toEqual(expectedMonths);
});

test("an entry is formatted in the device's locale and its own UTC offset", async () => {
  const entry = {
    dayKey: '2026-03-11',
    createdAt: '2026-03-10T23:30:00.000Z',
    utcOffsetMin: 540,
    tempC: 0,
  };
  expect(await renderEntries([entry], 'en-US')).toMatch(
    /lang="en-US".*Wednesday, March 11.*8:30\sAM.*0°C/s,
  );
});

test('an entry with no photo, mood, note or time shows only its day', async () => {
  const html = await renderEntries([
    { dayKey: '2026-06-01', photoPath: null, mood: null, backfilled: true },
  ]);
  const [article] = html.match(/<article.*<\/article>/s);
  expect(article).not.toMatch(/<img|<svg/);
  expect(article.replace(/<.*?>/g, '').trim()).toBe('Monday 1 June');
});
