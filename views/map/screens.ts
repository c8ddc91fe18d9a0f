import {defineScreen} from '../../helpers/screenDefinition';

export const groundMapScreen = defineScreen({
  name: 'GroundMap',
  mountsWhenVisible: true,
  importComponent: async () => (await import('./GroundMap')).GroundMap,
});

export const pinPickerScreen = defineScreen({
  name: 'PinPicker',
  presentation: 'modal',
  importComponent: async () => (await import('./PinPicker')).PinPicker,
});

export const mapDownloadScreen = defineScreen({
  name: 'MapDownload',
  presentation: 'modal',
  importComponent: async () =>
    (await import('./downloads/MapDownload')).MapDownload,
});

export const tileAreasScreen = defineScreen({
  name: 'TileAreas',
  importComponent: async () =>
    (await import('./downloads/TileAreas')).TileAreas,
});

export const targetSheet = defineScreen({
  name: 'TargetSheet',
  presentation: 'sheet',
  importComponent: async () => (await import('./TargetSheet')).TargetSheet,
});
