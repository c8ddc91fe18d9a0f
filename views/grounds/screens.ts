import {defineScreen} from '../../helpers/screenDefinition';

export const groundEditScreen = defineScreen({
  name: 'GroundEdit',
  presentation: 'modal',
  importComponent: async () => (await import('./GroundEdit')).GroundEdit,
});
