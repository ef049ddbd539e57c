import { readFileSync } from 'node:fs';
import type { TFunction } from 'i18next';

import { createTranslator } from '@/i18n/translator';

import { createZip, readZipMembers } from '../../support/archives';
import { buildDaylioCsv, buildDayOneEntry, buildDayOneJson } from '../../support/other-apps';
import { expect, type AppDriver } from '.';
import { button, radio, tab, text } from './controls';

interface TourContext {
  app: AppDriver;
  page: AppDriver['page'];
  t: TFunction;
  /** Clicks the button whose label has this translation key. */
  clickButton: (key: string) => Promise<void>;
  /** Waits for the text with translation key `readyKey`, then calls the tour's `onScreen`. */
  visitScreen: (screenName: string, readyKey?: string) => Promise<void>;
}

const TWO_YEAR_JOURNAL = { days: 740, gaps: 0.8, end: '2026-06-02' };

async function tourEmptyJournal({ app, page, t, visitScreen }: TourContext) {
  await app.open();
  await visitScreen('empty timeline', 'timeline.emptyTitle');
  await tab(page, t('common.tabs.calendar')).click();
  await expect(button(page, t('common.previous.month'))).toBeVisible();
  await visitScreen('empty calendar', 'common.tabs.calendar');
  await tab(page, t('common.tabs.insights')).click();
  await visitScreen('empty insights', 'insights.emptyTitle');
}

async function tourCapture({ app, page, t, clickButton, visitScreen }: TourContext) {
  await app.open({ standIns: { camera: 'refused', weather: 'none' } });
  await clickButton('capture.start');
  await visitScreen('camera denied', 'capture.deniedTitle');
  await app.standIns({ camera: 'allowed' });
  await app.cancelPicker(button(page, t('capture.takePhoto')));
  await visitScreen('capture', 'capture.title');
  await app.pickPhoto(button(page, t('capture.takePhoto')));
  await visitScreen('compose', 'context.addWeather');
  await clickButton('compose.save');
  await visitScreen('compose without a mood', 'errors.moodMissing');

  for (const [screenName, trigger, readyKey] of [
    ['day picker', button(page, new RegExp(`^${t('common.today')}`)), 'compose.chooseDay'],
    ['place sheet', button(page, /Arezzo/), 'context.placeName'],
    ['weather sheet', button(page, t('context.addWeather')), 'context.sky.fog'],
    ['discard sheet', button(page, t('compose.discardDraft')), 'compose.discardTitle'],
  ]) {
    await trigger.click();
    await visitScreen(screenName, readyKey);
    await button(page.getByRole('dialog'), t('common.close')).click();
  }

  await clickButton('common.close');
  await visitScreen('draft banner', 'capture.continueDraft');
  await clickButton('capture.start');
  await visitScreen('draft prompt', 'capture.draftTitle');
}

async function tourEntries({ app, page, t, clickButton, visitScreen }: TourContext) {
  await app.seed([
    { dayKey: '2024-06-03', note: 'First swim of the year' },
    { dayKey: '2025-06-03', note: 'Found this on the doorstep' },
    { dayKey: '2026-06-02', note: 'An imported entry', photoPath: null, mood: null },
    {
      dayKey: '2026-06-02',
      note: 'Took the long way home',
      placeName: 'Llanfairpwllgwyngyll',
      tempC: 19,
      weatherCode: 'partlycloudy_day',
    },
  ]);
  await app.seed(TWO_YEAR_JOURNAL);
  await visitScreen('timeline', 'backup.reminder.title');
  await clickButton('common.chooseMonth');
  await visitScreen('month picker', 'common.chooseMonth');
  await clickButton('common.close');

  await clickButton('search.title');
  await visitScreen('search', 'search.promptTitle');
  await page.getByRole('textbox').fill('Llanfair');
  await expect(button(page, /Llanfair/)).toBeVisible();
  await visitScreen('search results', 'common.yesterday');
  await button(page, /Llanfair/).click();
  await visitScreen('entry', 'entry.earlier');
  await clickButton('entry.delete');
  await visitScreen('delete sheet', 'entry.deleteTitle');
  await clickButton('common.cancel');
  await clickButton('entry.openPhoto');
  await expect(button(page, t('entry.zoomIn'))).toBeVisible();
  await visitScreen('photo');
  await clickButton('common.close');
  await clickButton('common.back');
  await clickButton('common.back');

  await tab(page, t('common.tabs.calendar')).click();
  await clickButton('common.previous.month');
  await visitScreen('calendar');
  await tab(page, t('common.tabs.insights')).click();
  await radio(page, t('insights.periods.365')).click();
  await visitScreen('insights', 'insights.chart.trend');
}

async function tourSettings({ app, page, t, clickButton, visitScreen }: TourContext) {
  const settings = { lockEnabled: true, reminderEnabled: true };
  await app.seed(
    { days: 2 },
    { settings, standIns: { authResult: 'failure', notifications: 'refused' } },
  );
  await visitScreen('lock screen', 'lock.notRecognised');
  await app.standIns({ authResult: 'success' });
  await clickButton('common.tryAgain');
  await tab(page, t('common.tabs.settings')).click();
  await visitScreen('settings', 'reminder.permissionDenied');
  await clickButton('reminder.time');
  await visitScreen('time picker', 'reminder.hour');
  await clickButton('common.close');
  await clickButton('backup.deleteAll.open');
  await visitScreen('delete all sheet', 'backup.deleteAll.title');

  await app.open({ standIns: { database: 'fails' } });
  await visitScreen('recovery', 'recovery.unreadable.title');
  await clickButton('recovery.startAfresh');
  await visitScreen('recovery sheet', 'recovery.startAfreshTitle');
}

async function tourBackup({ app, page, t, clickButton, visitScreen }: TourContext) {
  const importFile = (content) => app.pickFile(button(page, t('backup.settings.import')), content);
  const passwordField = page.getByLabel(t('backup.password.label'), { exact: true });

  await app.seed({ days: 3 }, { path: '/settings' });
  await clickButton('backup.settings.export');
  await page.getByRole('switch', { name: t('backup.password.protect') }).click();
  await passwordField.fill('secret');
  await page.getByLabel(t('backup.password.repeat')).fill('secret');
  await visitScreen('export', 'backup.export.title');
  await clickButton('backup.settings.export');
  await visitScreen('export ready', 'backup.export.readyTitle');
  const archive = readFileSync((await app.download(button(page, t('backup.export.share')))).path);
  await visitScreen('export shared', 'backup.export.sharedTitle');

  await app.seed([{ dayKey: '2026-01-01' }], { path: '/settings' });
  await importFile(archive);
  await visitScreen('import password', 'backup.password.needed');
  await passwordField.fill('secret');
  await clickButton('backup.password.open');
  await visitScreen('import summary', 'backup.summary.new');
  await clickButton('backup.summary.replace');
  await visitScreen('replace sheet', 'backup.replace.title');
  await clickButton('backup.replace.confirm');
  await visitScreen('import result', 'backup.import.finished');
  await clickButton('common.close');

  const members = await readZipMembers(archive, 'secret');
  delete members[Object.keys(members).find((name) => name.startsWith('photos/'))];
  await importFile(await createZip(members));
  await visitScreen('damaged backup', 'backup.damage.mergeAll');
  await clickButton('common.close');

  await importFile(Buffer.from('not an archive'));
  await visitScreen('invalid backup', 'backup.refusal.notZip');
  await page.evaluate(() => {
    window.phone.device.archiver.list = () => new Promise(() => {});
  });
  await app.pickFile(button(page, t('backup.import.choose')), archive);
  await visitScreen('import progress', 'backup.keepOpen');
}

async function tourOtherApps({ app, page, t, clickButton, visitScreen }: TourContext) {
  await app.open({ path: '/settings' });
  await clickButton('otherApps.title');
  await visitScreen('export guide', 'otherApps.message');
  const archive = await createZip({
    'Journal.json': buildDayOneJson([buildDayOneEntry(1, { videos: [{}] }, ['missing'])]),
    'daylio.csv': buildDaylioCsv(['2024-03-05,,,20:15,serene,,,']),
  });
  await app.pickFile(button(page, t('backup.import.choose')), archive);
  await visitScreen('mood mapping', 'otherApps.moods.title');
  await radio(page, t('common.mood.good')).click();
  await clickButton('otherApps.moods.continue');
  await visitScreen('summary with omissions', 'otherApps.omissions.title');
}

/** Together, these visit every screen and sheet. */
const TOURS = {
  'empty journal': tourEmptyJournal,
  capture: tourCapture,
  entries: tourEntries,
  settings: tourSettings,
  backup: tourBackup,
  'other apps': tourOtherApps,
};

export const TOUR_NAMES = Object.keys(TOURS);

/** Runs in the page's locale, and calls `onScreen` once each screen has rendered. */
export async function runTour(
  app: AppDriver,
  tourName: string,
  onScreen: (screenName: string) => Promise<unknown> | void,
) {
  const { page } = app;
  const { t } = createTranslator(await page.evaluate(() => navigator.language));
  await TOURS[tourName]({
    app,
    page,
    t,
    clickButton: (key) => button(page, t(key)).click(),
    async visitScreen(screenName, readyKey) {
      if (readyKey) await expect(text(page, t(readyKey)).first()).toBeVisible();
      await onScreen(screenName);
    },
  });
}
