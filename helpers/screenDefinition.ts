import type {ComponentType} from 'react';
import type {Presentation, Route} from '../services/navigation';

interface ScreenOptions<Params> {
  name: string;
  /** Defaults to `push`. Root and tab screens ignore it. */
  presentation?: Presentation;
  /** For a tab that stays empty until the user first selects it. */
  mountsWhenVisible?: boolean;
  /** An `import()`, so that launch evaluates only the screens that it shows. */
  importComponent(): Promise<ComponentType<Params>>;
}

export interface ScreenDefinition<Params> {
  name: string;
  presentation: Presentation;
  mountsWhenVisible: boolean;
  /** Null until `load` resolves. */
  component: ComponentType<Params> | null;
  load(): Promise<void>;
}

/** A screen whose `Params` have no required member opens without them. */
export type ParamsArgument<Params> = object extends Params
  ? [params?: Params]
  : [params: Params];

/** The props of the screen's component are its navigation parameters. */
export function defineScreen<Params extends object = object>({
  name,
  presentation = 'push',
  mountsWhenVisible = false,
  importComponent,
}: ScreenOptions<Params>): ScreenDefinition<Params> {
  const screen: ScreenDefinition<Params> = {
    name,
    presentation,
    mountsWhenVisible,
    component: null,
    async load() {
      screen.component ??= await importComponent();
    },
  };
  return screen;
}

/** Loads the screen first, so that its opening animation shows content. */
export async function loadRoute<Params extends object>(
  screen: ScreenDefinition<Params>,
  params?: Params,
): Promise<Route> {
  await screen.load();
  return {
    name: screen.name,
    presentation: screen.presentation,
    params: params ?? {},
  };
}
