import {defineScreen} from '../../helpers/screenDefinition';

export const exportScreen = defineScreen({
  name: 'ArchiveExport',
  presentation: 'modal',
  importComponent: async () => (await import('./ArchiveExport')).ArchiveExport,
});

export const importScreen = defineScreen({
  name: 'ArchiveImport',
  presentation: 'modal',
  importComponent: async () => (await import('./ArchiveImport')).ArchiveImport,
});
