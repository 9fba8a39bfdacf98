import { DateTimePicker } from './DateTimePicker';
import { fileTransfer } from './fileTransfer';
import { location } from './location';
import { MapPicker } from './MapPicker';
import { network } from './network';
import { createPhotoStore } from './photoStore';
import { documentPicker, imagePicker } from './pickers';
import { secureStore, storage } from './storage';
import { system } from './system';

/** Builds the browser stand-in for `nativePlatform`. */
export async function createPreviewPlatform({ apiUrl }) {
  return {
    config: { apiUrl },
    secureStore,
    storage,
    network,
    imagePicker,
    documentPicker,
    location,
    photoStore: await createPhotoStore(),
    fileTransfer,
    system,
    crashReporter: { captureError: error => console.error(error) },
    MapPicker,
    DateTimePicker,
  };
}
