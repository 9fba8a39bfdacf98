export { expect } from '@playwright/test';

export { createEmail, PASSWORD, YABA } from './accountBuilders';
export { test } from './fixtures';
export { getButton, getField, getText } from './locators';
export { choosePhotos, uploadPhoto } from './photos';
