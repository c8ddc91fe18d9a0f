import {defineScreen} from '../../helpers/screenDefinition';

export const inspectionScreen = defineScreen({
  name: 'Inspection',
  presentation: 'modal',
  importComponent: async () => (await import('./Inspection')).Inspection,
});
