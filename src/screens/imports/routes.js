import { ImportScreen } from './ImportScreen';

export const stackRoutes = [
  {
    name: 'Import',
    component: ImportScreen,
    title: 'Import',
    path: 'imports/:kind(portfolio|catalog)',
  },
];
