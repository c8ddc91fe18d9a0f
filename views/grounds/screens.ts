import {defineScreen} from '../../helpers/screenDefinition';

export const groundEditScreen = defineScreen({
  name: 'GroundEdit',
  presentation: 'modal',
  importComponent: async () => (await import('./GroundEdit')).GroundEdit,
});

export const boundaryEditScreen = defineScreen({
  name: 'BoundaryEdit',
  presentation: 'modal',
  importComponent: async () =>
    (await import('./boundary/BoundaryEdit')).BoundaryEdit,
});

export const standListScreen = defineScreen({
  name: 'StandList',
  importComponent: async () => (await import('./stands/StandList')).StandList,
});

export const standEditScreen = defineScreen({
  name: 'StandEdit',
  presentation: 'modal',
  importComponent: async () => (await import('./stands/StandEdit')).StandEdit,
});

export const groundImportScreen = defineScreen({
  name: 'GroundImport',
  presentation: 'modal',
  importComponent: async () =>
    (await import('./import/GroundImport')).GroundImport,
});
