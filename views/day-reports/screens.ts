import {defineScreen} from '../../helpers/screenDefinition';

export const dayReportEditScreen = defineScreen({
  name: 'DayReportEdit',
  presentation: 'modal',
  importComponent: async () => (await import('./DayReportEdit')).DayReportEdit,
});

export const orphanReportScreen = defineScreen({
  name: 'OrphanReport',
  importComponent: async () => (await import('./OrphanReport')).OrphanReport,
});
