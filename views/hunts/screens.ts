import {defineScreen} from '../../helpers/screenDefinition';

export const huntListScreen = defineScreen({
  name: 'HuntList',
  mountsWhenVisible: true,
  importComponent: async () => (await import('./list/HuntList')).HuntList,
});

export const huntDetailScreen = defineScreen({
  name: 'HuntDetail',
  importComponent: async () => (await import('./detail/HuntDetail')).HuntDetail,
});

export const huntEditScreen = defineScreen({
  name: 'HuntEdit',
  presentation: 'modal',
  importComponent: async () => (await import('./edit/HuntEdit')).HuntEdit,
});

export const speciesSheet = defineScreen({
  name: 'SpeciesSheet',
  presentation: 'sheet',
  importComponent: async () =>
    (await import('./sheets/SpeciesSheet')).SpeciesSheet,
});

export const standSheet = defineScreen({
  name: 'StandSheet',
  presentation: 'sheet',
  importComponent: async () => (await import('./sheets/StandSheet')).StandSheet,
});
