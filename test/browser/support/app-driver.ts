import type { Locator, Page } from '@playwright/test';
import type { Path } from '@/device/files';
import type { AppState } from '@/device/system';
import type { Entry } from '@/domain/entry';
import {
  LAUNCH_KEY,
  type ClockJump,
  type LaunchRequest,
  type StandIns,
} from '../../../dev/browser/protocol';
import type { Sample } from '../../../dev/sample-journal/load';
import { drawPhoto } from '../../support/photos';

/** A control to tap, or any steps, that open a system sheet. */
type Trigger = Locator | (() => Promise<unknown>);

/** A path on this computer, or a file's bytes. */
type Upload = string | Uint8Array;

interface OpenOptions extends LaunchRequest {
  /** Where Playwright's clock starts to run from. Null leaves the real clock and timers. */
  now?: string | number | Date | null;
  path?: string;
}

const DEFAULT_NOW = '2026-06-03T12:00:00Z';

/** A missing photo is its image view's business, and the browser asks for the icon even offline. */
const MAY_FAIL_TO_LOAD = /\/stored\/|\/favicon\.ico$/;

const fire = (trigger: Trigger) => (typeof trigger === 'function' ? trigger() : trigger.click());

/** Plays the phone around the app. */
export class AppDriver {
  /** A test fails if any are left here at its end. */
  readonly errors: string[] = [];
  private launches = 0;

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(error.stack || error.message));
    page.on('console', (message) => {
      const { url } = message.location();
      if (message.type() === 'error' && !MAY_FAIL_TO_LOAD.test(url))
        this.errors.push(`${message.text()} (${url})`);
    });
    // With a listener, an unanswered chooser stays open, as a camera does.
    page.on('filechooser', () => {});
  }

  /** Launches the app. Stored data, stand-in settings and the clock carry over from before. */
  async open({ now, path = '/', ...request }: OpenOptions = {}) {
    const time = now === undefined && this.launches === 0 ? DEFAULT_NOW : now;
    if (time != null) await this.page.clock.install({ time });
    await this.page.addInitScript(
      ([key, value, once]) => {
        if (!location.protocol.startsWith('http') || sessionStorage.getItem(once)) return;
        sessionStorage.setItem(once, 'done');
        sessionStorage.setItem(key, value);
      },
      [LAUNCH_KEY, JSON.stringify(request), `launch-${++this.launches}`] as const,
    );
    await this.page.goto(path);
    await this.launched();
  }

  /** Adds entries and launches the app, as `open` does. Gives the added entries in full. */
  async seed(seed: Sample, options: OpenOptions = {}): Promise<Entry[]> {
    await this.open({ ...options, seed });
    return JSON.parse(await this.page.evaluate(() => JSON.stringify(window.phone.seeded)));
  }

  /** Kills the app, with no warning to it, and starts it at the same address. */
  async reload() {
    await this.page.reload();
    await this.launched();
  }

  /** Waits for the first screen, after a page load that the test caused itself. */
  async launched() {
    const failure = this.page.locator('.notice', { hasText: 'could not start' });
    const content = this.page.locator('#root :is(button, [role=button], [role=heading])');
    await failure.or(content).first().waitFor({ state: 'attached', timeout: 0 });
    if (await failure.count()) throw new Error(await failure.innerText());
    await this.page.evaluate(() => window.phone.install());
  }

  standIns(patch: Partial<StandIns>) {
    return this.page.evaluate((patch) => window.phone.set(patch), patch);
  }

  observed() {
    return this.page.evaluate(() => window.phone.observed());
  }

  setAppState(state: AppState) {
    return this.page.evaluate((state) => window.phone.setAppState(state), state);
  }

  /** Moves the device's clocks and fires no timer; `page.clock.fastForward` does both. */
  jumpClock(jump: ClockJump) {
    return this.page.evaluate((jump) => window.phone.jumpClock(jump), jump);
  }

  /** Leaves the app for some seconds, and comes back. */
  async background(away: number | ClockJump) {
    await this.setAppState('inactive');
    await this.setAppState('background');
    await this.jumpClock(typeof away === 'number' ? { wall: away, monotonic: away } : away);
    await this.setAppState('active');
  }

  tapNotification() {
    return this.page.evaluate(() => window.phone.tapNotification());
  }

  async storedDraftNotes() {
    const drafts = await this.page.evaluate(() => window.phone.query('select note from drafts'));
    return drafts.map(({ note }) => note);
  }

  /** The names in a stored folder, sorted. */
  async files(folder: Path) {
    return (
      await this.page.evaluate((path) => window.phone.device.files.list(path), folder)
    ).sort();
  }

  async readFile(path: Path) {
    return Buffer.from(
      await this.page.evaluate((path) => window.phone.device.files.read(path), path),
    );
  }

  writeFile(path: Path, content: Uint8Array | string) {
    const bytes = new Uint8Array(Buffer.from(content));
    return this.page.evaluate((file) => window.phone.device.files.write(...file), [
      path,
      bytes,
    ] as const);
  }

  removeFile(path: Path) {
    return this.page.evaluate((path) => window.phone.device.files.remove(path), path);
  }

  private async chooser(trigger: Trigger) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), fire(trigger)]);
    return chooser;
  }

  /** Answers the camera or the gallery, by default with a drawn photo. */
  async pickPhoto(trigger: Trigger, file?: Upload) {
    await this.pickFile(trigger, file ?? (await drawPhoto()), 'photo.jpg');
  }

  /** Answers the document picker. `name` is for a file given as bytes. */
  async pickFile(trigger: Trigger, file: Upload, name = 'backup.zip') {
    const chooser = await this.chooser(trigger);
    // Playwright takes an empty type from the name.
    await chooser.setFiles(
      typeof file === 'string' ? file : { name, mimeType: '', buffer: Buffer.from(file) },
    );
  }

  /** Backs out of the camera, the gallery or the document picker. */
  async cancelPicker(trigger: Trigger) {
    await (await this.chooser(trigger)).element().dispatchEvent('cancel');
  }

  /** The system stops the app while the camera is open. With null, no photo was taken. */
  async killBehindCamera(trigger: Trigger, photo?: Uint8Array | null) {
    await this.chooser(trigger);
    if (photo !== null) {
      const bytes = new Uint8Array(photo ?? (await drawPhoto()));
      await this.page.evaluate((bytes) => window.phone.leavePhoto(bytes), bytes);
    }
    await this.open();
  }

  /** Takes the file that the app shares or saves. Its path lasts until the test ends. */
  async download(trigger: Trigger) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), fire(trigger)]);
    return { name: download.suggestedFilename(), path: await download.path() };
  }
}
