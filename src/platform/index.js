import { buildConfig } from './buildConfig';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { fileTransfer } from './fileTransfer';
import { imagePicker } from './imagePicker';
import { location } from './location';
import { MapPicker } from './MapPicker';
import { network } from './network';
import { photoStore } from './photoStore';
import { secureStore } from './secureStore';
import { storage } from './storage';
import { system } from './system';

export const nativePlatform = {
  config: { apiUrl: buildConfig.apiUrl },
  secureStore,
  storage,
  network,
  imagePicker,
  documentPicker,
  location,
  photoStore,
  fileTransfer,
  system,
  crashReporter: createCrashReporter(buildConfig.sentryDsn),
  MapPicker,
  DateTimePicker,
};
