import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { readBuildConfig } from './buildConfig';
import { createCrashReporter } from './crashReporter';
import { documentPicker } from './documentPicker';
import { FallbackMapPicker } from './FallbackMapPicker';
import { fileTransfer } from './fileTransfer';
import { GoogleMapPicker } from './GoogleMapPicker';
import { imagePicker } from './imagePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { location } from './location';
import { network } from './network';
import { photoStore } from './photoStore';
import { secureStore } from './secureStore';
import { storage } from './storage';
import { system } from './system';

const buildConfig = readBuildConfig();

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
  MapPicker: buildConfig.hasMapsKey ? GoogleMapPicker : FallbackMapPicker,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
};
