import {randomUUID} from 'node:crypto';
import {expect, type Locator, type Page} from '@playwright/test';
import type {PreviewControls} from '../../../dev/preview/controls';
import {
  type PreviewSettings,
  SETTINGS_STORAGE_KEY,
} from '../../../dev/preview/settings';
import type {CameraSubject} from '../../../dev/samples/cameraSamples';
import {getSampleRecords} from '../../../dev/samples/sampleData';
import type {SampleRecord} from '../../../dev/samples/sampleRecord';

export const TODAY = '2027-01-10';
const LAUNCH_TIMEOUT_MS = 60_000;

export interface OpenAppOptions
  extends Partial<Omit<PreviewSettings, 'pendingRecords'>> {
  /** `true` saves every sample record. */
  sampleData?: boolean | SampleRecord[];
  /** Stays on the first screen, instead of continuing without an account. */
  isFirstLaunch?: boolean;
}

type InputFiles = Parameters<Locator['setInputFiles']>[0];

/** One simulated phone. */
export class PreviewApp {
  readonly page: Page;
  /** The screen on top. Covered screens stay in the page. */
  readonly screen: Locator;
  readonly dialog: Locator;

  constructor(page: Page) {
    this.page = page;
    this.screen = page.getByTestId('active-screen');
    this.dialog = page.getByRole('alertdialog');
  }

  async launch({
    sampleData = false,
    isFirstLaunch = false,
    ...overrides
  }: OpenAppOptions) {
    const settings: Partial<PreviewSettings> = {
      now: `${TODAY}T07:42`,
      notificationPermission: 'granted',
      appleSubject: randomUUID(),
      pendingRecords:
        sampleData === true ? getSampleRecords(TODAY) : sampleData || [],
      ...overrides,
    };
    await this.page.addInitScript(
      ([key, json]) =>
        localStorage.setItem(key, localStorage.getItem(key) ?? json),
      [SETTINGS_STORAGE_KEY, JSON.stringify(settings)],
    );
    await this.page.goto('/');
    await this.waitForLaunch();
    if (!isFirstLaunch) {
      await this.screen
        .getByRole('button', {name: 'Continuar sin cuenta'})
        .click();
      await expect(this.page.getByRole('tablist')).toBeVisible();
    }
  }

  /** Stored data and settings survive. */
  async restart() {
    await this.page.reload();
    await this.waitForLaunch();
  }

  async selectTab(name: string) {
    await this.page.locator('.tab-bar').getByRole('tab', {name}).click();
  }

  async pressBack() {
    await this.page.keyboard.press('Escape');
  }

  /** Drags across the screen. `left` shows a pager's next page. */
  async swipe(direction: 'left' | 'right') {
    const {width, height} = this.page.viewportSize()!;
    const [start, end] = direction === 'left' ? [0.8, 0.2] : [0.2, 0.8];
    await this.page.mouse.move(width * start, height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(width * end, height / 2, {steps: 8});
    await this.page.mouse.up();
  }

  /** Clicks `button`, and answers the library or file picker that it opens. */
  async pickFiles(button: Locator, files: InputFiles) {
    const chooser = this.page.waitForEvent('filechooser');
    await button.click();
    await (await chooser).setFiles(files);
  }

  /** Runs `callback` in the page, so it can use only its parameters. */
  async evaluate<Result, Argument = undefined>(
    callback: (controls: PreviewControls, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const controls = await this.page.evaluateHandle(() => window.morral!);
    return controls.evaluate<Awaited<Result>, unknown>(
      callback as never,
      argument,
    );
  }

  async updateSettings(changes: Partial<PreviewSettings>) {
    await this.evaluate(
      ({updateSettings}, values) => updateSettings(values),
      changes,
    );
  }

  async setCameraFile(bytes: Uint8Array) {
    await this.evaluate(
      ({setCameraFile}, values) => setCameraFile(values),
      new Uint8Array(bytes),
    );
  }

  /** Returns a JPEG file for `pickFiles`. */
  async getSampleFile(subject: CameraSubject) {
    const bytes = await this.evaluate(
      ({getSampleJpeg}, name) => getSampleJpeg(name),
      subject,
    );
    return {
      name: `${subject}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(bytes),
    };
  }

  private async waitForLaunch() {
    await this.screen.waitFor({timeout: LAUNCH_TIMEOUT_MS});
  }
}
