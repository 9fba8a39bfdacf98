import { AccountScreen } from './AccountScreen';

export const stackRoutes = [];

export const tabComponents = { AccountTab: AccountScreen };
