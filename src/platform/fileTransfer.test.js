import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { fileTransfer, INACTIVITY_TIMEOUT_MS } from './fileTransfer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: { dirs: { CacheDir: '/cache' }, readFile: jest.fn(), unlink: jest.fn() },
  android: { actionViewIntent: jest.fn() },
  ios: { presentPreview: jest.fn() },
}));

const url = 'http://127.0.0.1:4000/file';
const upload = { url, uri: 'file:///cache/my%20photo.jpg', fileName: 'photo.jpg' };
const download = { url, fileName: 'receipt.pdf' };
const receipt = { path: '/cache/receipt.pdf', mimeType: 'application/pdf' };

/** Mocks blob-util's next task: a promise with progress and cancel methods. */
function mockTransfer() {
  const transfer = {};
  const task = new Promise((resolve, reject) => {
    transfer.reject = reject;
    transfer.sendResponse = (status, text) =>
      resolve({ info: () => ({ status }), text: () => text });
  });
  task.progress = jest.fn();
  task.uploadProgress = listener => {
    transfer.emitUploadProgress = listener;
  };
  task.cancel = () => transfer.reject(new Error('canceled'));
  const fetch = jest.fn(() => task);
  transfer.getParts = () => fetch.mock.lastCall[3];
  BlobUtil.config.mockReturnValue({ fetch });
  return transfer;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('uploadFile', () => {
  test('sends the defined fields and the decoded file path', () => {
    const transfer = mockTransfer();

    fileTransfer.uploadFile({ ...upload, fields: { purpose: 'photo', pins: undefined } });

    expect(transfer.getParts()).toEqual([
      { name: 'purpose', data: 'photo' },
      {
        name: 'file',
        filename: 'photo.jpg',
        data: 'ReactNativeBlobUtil-file:///cache/my photo.jpg',
      },
    ]);
  });

  test('removes characters that would break the part header from the file name', () => {
    const transfer = mockTransfer();

    fileTransfer.uploadFile({ ...upload, fileName: '3" pipes\r\n.csv' });

    expect(transfer.getParts()[0].filename).toBe('3_pipes_.csv');
  });

  test('resolves with the status and body of an error response', async () => {
    mockTransfer().sendResponse(413, '{"code":"too_large"}');

    expect(await fileTransfer.uploadFile(upload)).toEqual({
      status: 413,
      bodyText: '{"code":"too_large"}',
    });
  });

  test('reports progress as a fraction', () => {
    const transfer = mockTransfer();
    const onProgress = jest.fn();
    fileTransfer.uploadFile({ ...upload, onProgress });

    transfer.emitUploadProgress(250, 1000);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('rejects when no progress is made for the timeout', async () => {
    mockTransfer();
    const result = fileTransfer.uploadFile(upload);

    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

    await expect(result).rejects.toThrow('canceled');
  });

  test('continues past the timeout while it makes progress', async () => {
    const transfer = mockTransfer();
    const result = fileTransfer.uploadFile(upload);

    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);
    transfer.emitUploadProgress(500, 1000);
    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);
    transfer.sendResponse(201, '{}');

    expect(await result).toMatchObject({ status: 201 });
  });
});

describe('downloadFile', () => {
  test('saves inside the cache directory, whatever the file name', async () => {
    mockTransfer().sendResponse(200);

    const actual = await fileTransfer.downloadFile({ url, fileName: '../Flat 1/2.pdf' });

    expect(actual).toEqual({ status: 200, path: '/cache/.._Flat_1_2.pdf' });
  });

  test('returns the body of an error response instead of a path', async () => {
    mockTransfer().sendResponse(404);
    BlobUtil.fs.readFile.mockResolvedValueOnce('{"code":"not_found"}');

    expect(await fileTransfer.downloadFile(download)).toEqual({
      status: 404,
      bodyText: '{"code":"not_found"}',
    });
  });

  test('rejects when no progress is made for the timeout', async () => {
    mockTransfer();
    const result = fileTransfer.downloadFile(download);

    jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

    await expect(result).rejects.toThrow('canceled');
  });
});

describe('openFile', () => {
  test('opens the system preview on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await fileTransfer.openFile(receipt);

    expect(BlobUtil.ios.presentPreview).toHaveBeenCalledWith(receipt.path);
  });

  test('opens a viewer app on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await fileTransfer.openFile(receipt);

    expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(receipt.path, receipt.mimeType);
  });

  test('opens the share sheet on an Android phone with no viewer app', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    BlobUtil.android.actionViewIntent.mockRejectedValueOnce({ code: 'ENOAPP' });

    await fileTransfer.openFile(receipt);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/receipt.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });
});
