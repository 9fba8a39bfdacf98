import { ACCOUNT_SCREENS } from './account';
import { JOB_SCREENS } from './jobs';
import { MATERIAL_SCREENS } from './materials';
import { MONEY_SCREENS } from './money';
import { PORTFOLIO_SCREENS } from './portfolio';

export { BACK_OFFICE_SCREENS } from './backOffice';

/** @type {import('../captureScreen').ScreenEntry[]} */
export const APP_SCREENS = [
  ...ACCOUNT_SCREENS,
  ...JOB_SCREENS,
  ...MONEY_SCREENS,
  ...MATERIAL_SCREENS,
  ...PORTFOLIO_SCREENS,
];
