import {fireEvent, waitFor} from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServiceOverrides,
} from '../../dev/fakes/createFakeServices';
import {createFakeDialogService} from '../../dev/fakes/dialogs';
import {toLocalDate, type CalendarDate} from '../../domain/calendarDate';
import type {Draft} from '../../domain/records';
import {loadRoute, type ScreenDefinition} from '../../helpers/screenDefinition';
import type {RootState} from '../../store/store';
import {launchApp, stopApp, waitForIdle} from './launchApp';
import type {TestElement} from './renderNavigation';
import {createScreenQueries} from './screenQueries';
import {seedRecords, seedSettings} from './seedStorage';

const PRESSABLE_ROLE = /^(button|checkbox|link|menuitem|radio|switch|tab)$/;

interface RenderAppOptions {
  /** Some fakes, or a whole `createFakeServices()` that the test prepared. */
  services?: FakeServiceOverrides;
  now?: number | string | Date;
  /** Saved before launch. `photos` may hold `buildJpegImage()` results. */
  records?: Draft[];
  settings?: Partial<RootState['settings']>;
  skipWelcome?: boolean;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/**
 * Launches the app on fakes, and stops any app that is running. Queries search
 * the front screen, and each action resolves once the app is idle.
 */
export async function renderApp({
  services: overrides,
  now,
  records: drafts = [],
  settings,
  skipWelcome = true,
}: RenderAppOptions = {}) {
  await stopApp();
  const services = createFakeServices(overrides);
  if (now !== undefined) {
    services.clock.set(now);
  }
  const records = await seedRecords(services, drafts);
  seedSettings(services, {
    ...(skipWelcome && {hasSeenWelcome: true}),
    ...settings,
  });
  let app = await launchApp(services);
  const queries = createScreenQueries(() => app.navigation.getFrontScreen());

  /** Runs `action`, such as a change to a fake, and waits for its effects. */
  async function run<Result>(action: () => Result) {
    const result = await action();
    await waitForIdle(services);
    return result;
  }

  /** Takes an element, or the accessible name of a control. */
  async function press(target: string | RegExp | TestElement) {
    const element =
      typeof target === 'string' || target instanceof RegExp
        ? await queries.findByRole(PRESSABLE_ROLE, {name: target})
        : target;
    await run(() => {
      fireEvent.press(element);
    });
  }

  /** A picker field's accessible name is its label, a colon and its value. */
  async function openField(label: string) {
    const escapedLabel = label.replace(/[^\p{L}\d ]/gu, '\\$&');
    await press(
      await queries.findByLabelText(new RegExp(`^${escapedLabel}: `)),
    );
  }

  /** Resolves the pending dialog. */
  function findDialog() {
    return waitFor(() => {
      const dialog = services.dialogs.getPending();
      if (!dialog) {
        throw new Error('No dialog is pending');
      }
      return dialog;
    });
  }

  return {
    ...queries,
    services,
    /** The seeded records, as stored. */
    records,
    /** A new one after each restart. */
    get store() {
      return app.store;
    },
    /** The registered name of the front screen. */
    getScreenName: () => app.navigation.getScreenName(),
    run,
    waitForIdle: () => waitForIdle(services),
    press,
    pressTab: (label: string) => run(() => app.navigation.pressTab(label)),
    /** Android's Back. Resolves false when it would leave the app. */
    pressBack: () => run(app.navigation.pressBack),
    async fillField(label: string | RegExp, text: string) {
      const input = await queries.findByLabelText(label);
      await run(() => fireEvent.changeText(input, text));
    },
    /** Also picks a time, when given a `Date`. */
    async pickDate(label: string, value: CalendarDate | Date) {
      await openField(label);
      const date = typeof value === 'string' ? toLocalDate(value) : value;
      fireEvent(await queries.findByTestId('date-picker'), 'change', date);
      await press('Aceptar');
    },
    async selectOption(label: string, optionLabel: string | RegExp) {
      await openField(label);
      await press(optionLabel);
    },
    findDialog,
    /** Resolves the dialog that it answered. */
    async answerDialog(buttonLabel: string) {
      const dialog = await findDialog();
      await run(() => services.dialogs.answer(buttonLabel));
      return dialog;
    },
    /** Opens a registered screen directly, from the front screen. */
    async openScreen<Params extends object>(
      screen: ScreenDefinition<Params>,
      params?: Params,
    ) {
      const {componentId} = app.navigation.getFrontScreen().props;
      const route = await loadRoute(screen, params);
      await run(() => services.navigation.open(componentId, route));
    },
    stopApp,
    /** Launches this phone's app again, with the same fakes and stored data. */
    async restartApp() {
      await stopApp();
      services.dialogs = createFakeDialogService();
      app = await launchApp(services);
    },
  };
}
