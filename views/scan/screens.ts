import {defineScreen} from '../../helpers/screenDefinition';

export const photoCameraScreen = defineScreen({
  name: 'PhotoCamera',
  presentation: 'modal',
  importComponent: async () => (await import('./PhotoCamera')).PhotoCamera,
});

export const imageImportSheet = defineScreen({
  name: 'ImageImportSheet',
  presentation: 'sheet',
  importComponent: async () =>
    (await import('./ImageImportSheet')).ImageImportSheet,
});
