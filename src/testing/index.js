export { buildProfessionalProfile, buildProfessionalUser, buildUser } from './buildUser';
export { createFakePlatform } from './createFakePlatform';
export { buildErrorResponse, buildMedia, buildPage } from './fakeServer';
export { fillField, pressButton, pressControl } from './interactions';
export { renderScreen } from './renderScreen';
