import {defineScreen} from '../../helpers/screenDefinition';

export const huntListScreen = defineScreen({
  name: 'HuntList',
  mountsWhenVisible: true,
  importComponent: async () => (await import('./HuntList')).HuntList,
});
