import { LINK_PREFIX } from '../hooks/useOpenLink';
import { stackRoutes } from './areaRoutes';
import { TABS } from './tabs';

const tabPaths = Object.entries(TABS).map(([name, { path }]) => [name, path]);
const stackPaths = stackRoutes.filter(route => route.path).map(({ name, path }) => [name, path]);

export const linking = {
  prefixes: [LINK_PREFIX],
  config: {
    // The tabs lie beneath a linked screen, so Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { path: 'tabs', screens: Object.fromEntries(tabPaths) },
      ...Object.fromEntries(stackPaths),
    },
  },
};
