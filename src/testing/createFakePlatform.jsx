import { Pressable, View } from 'react-native';

export const FAKE_POSITION = { lat: 6.5095, lng: 3.3711 };

function createSecureStore() {
  let storedToken = null;
  return {
    getToken: jest.fn(async () => storedToken),
    setToken: jest.fn(async token => {
      storedToken = token;
    }),
    clearToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

function createStorage() {
  const values = new Map();
  return {
    getString: jest.fn(key => values.get(key)),
    setString: jest.fn((key, value) => {
      values.set(key, value);
    }),
    removeKey: jest.fn(key => values.delete(key)),
    listKeys: jest.fn(() => [...values.keys()]),
  };
}

function createNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe: jest.fn(listener => {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    }),
    /** Exists only on the fake. After rendering, call it inside `act`. */
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

function createImagePicker() {
  let photoCount = 0;
  const selectPhoto = async () => ({
    status: 'selected',
    uris: [`file:///cache/picked-${++photoCount}.jpg`],
  });
  return { takePhoto: jest.fn(selectPhoto), choosePhotos: jest.fn(selectPhoto) };
}

function createPhotoStore() {
  let photoCount = 0;
  return {
    savePhoto: jest.fn(async () => `photo-${++photoCount}.jpg`),
    getPhotoUri: jest.fn(fileName => `file:///documents/${fileName}`),
    deletePhoto: jest.fn(async () => {}),
  };
}

/** A press picks `center`; `fireEvent(screen.getByLabelText('Map'), 'changePoint', point)` picks `point`. */
function MapPicker({ center, onChangePoint }) {
  return (
    <Pressable
      accessibilityRole={onChangePoint ? 'button' : 'image'}
      accessibilityLabel="Map"
      onPress={() => onChangePoint?.(center)}
    />
  );
}

/** OK confirms `value`; `fireEvent(screen.getByLabelText('Choose a date'), 'confirm', date)` confirms `date`. */
function DateTimePicker({ mode, value, onConfirm, onCancel }) {
  return (
    <View accessibilityLabel={`Choose a ${mode}`}>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Cancel"
        onPress={() => onCancel()}
      />
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="OK"
        onPress={() => onConfirm(value)}
      />
    </View>
  );
}

/**
 * Builds an in-memory platform whose functions are Jest mocks that succeed by default.
 * Each key of `overrides` replaces a whole capability.
 */
export function createFakePlatform(overrides = {}) {
  return {
    config: { apiUrl: 'http://127.0.0.1:4000' },
    secureStore: createSecureStore(),
    storage: createStorage(),
    network: createNetwork(),
    imagePicker: createImagePicker(),
    documentPicker: {
      pickSpreadsheet: jest.fn(async () => ({
        status: 'selected',
        uri: 'file:///cache/import.csv',
        fileName: 'import.csv',
        byteCount: 1024,
      })),
    },
    location: {
      getCurrentPosition: jest.fn(async () => ({ status: 'granted', ...FAKE_POSITION })),
    },
    photoStore: createPhotoStore(),
    fileTransfer: {
      uploadFile: jest.fn(async ({ uri, fileName }) => ({
        status: 201,
        bodyText: JSON.stringify({ id: `media-${fileName}`, url: uri, thumbnail_url: uri }),
      })),
      downloadFile: jest.fn(async ({ fileName }) => ({ status: 200, path: `/cache/${fileName}` })),
      openFile: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    system: {
      openSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
      copyText: jest.fn(),
      shareText: jest.fn(async () => {}),
    },
    crashReporter: { captureError: jest.fn() },
    MapPicker,
    DateTimePicker,
    ...overrides,
  };
}
