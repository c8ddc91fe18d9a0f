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

export const photoScanScreen = defineScreen({
  name: 'PhotoScan',
  presentation: 'modal',
  importComponent: async () => (await import('./PhotoScan')).PhotoScan,
});

export const photoCropScreen = defineScreen({
  name: 'PhotoCrop',
  presentation: 'modal',
  importComponent: async () => (await import('./PhotoCrop')).PhotoCrop,
});

export const pdfImportSheet = defineScreen({
  name: 'PdfImportSheet',
  presentation: 'sheet',
  importComponent: async () =>
    (await import('./PdfImportSheet')).PdfImportSheet,
});
