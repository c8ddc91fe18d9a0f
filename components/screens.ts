import {defineScreen} from '../helpers/screenDefinition';

export const menuSheet = defineScreen({
  name: 'MenuSheet',
  presentation: 'sheet',
  importComponent: async () => (await import('./sheets/MenuSheet')).MenuSheet,
});

export const dateSheet = defineScreen({
  name: 'DateSheet',
  presentation: 'sheet',
  importComponent: async () => (await import('./sheets/DateSheet')).DateSheet,
});

export const photoViewerScreen = defineScreen({
  name: 'PhotoViewer',
  presentation: 'modal',
  importComponent: async () =>
    (await import('./photos/PhotoViewer')).PhotoViewer,
});
