import { HomeScreen } from './HomeScreen';

export const stackRoutes = [];

export const tabComponents = { HomeTab: HomeScreen };
