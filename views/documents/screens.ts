import {defineScreen} from '../../helpers/screenDefinition';

export const documentListScreen = defineScreen({
  name: 'DocumentList',
  mountsWhenVisible: true,
  importComponent: async () => (await import('./DocumentList')).DocumentList,
});

export const documentsByStatusScreen = defineScreen({
  name: 'DocumentsByStatus',
  importComponent: async () =>
    (await import('./DocumentsByStatus')).DocumentsByStatus,
});

export const documentDetailScreen = defineScreen({
  name: 'DocumentDetail',
  importComponent: async () =>
    (await import('./DocumentDetail')).DocumentDetail,
});

export const documentEditScreen = defineScreen({
  name: 'DocumentEdit',
  presentation: 'modal',
  importComponent: async () => (await import('./DocumentEdit')).DocumentEdit,
});

export const documentScanScreen = defineScreen({
  name: 'DocumentScan',
  presentation: 'modal',
  importComponent: async () => (await import('./DocumentScan')).DocumentScan,
});

export const renewalLimitSheet = defineScreen({
  name: 'RenewalLimitSheet',
  presentation: 'sheet',
  importComponent: async () =>
    (await import('./RenewalLimitSheet')).RenewalLimitSheet,
});
