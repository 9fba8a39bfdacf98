import { createContext } from 'react';

/**
 * What the navigator tells `Screen` about its route: `{ Header, title, hasTabBar }`.
 * It lets one component serve as both a tab and a stack route.
 */
export const ScreenFrameContext = createContext(null);
