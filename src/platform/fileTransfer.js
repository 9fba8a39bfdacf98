import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { convertPathToUri, convertUriToPath } from './fileUri';

export const INACTIVITY_TIMEOUT_MS = 60_000;

// blob-util puts the name into a multipart header or a path without escaping it.
function sanitizeFileName(fileName) {
  return fileName.replace(/[^\w.-]+/g, '_');
}

/**
 * Cancels `task` once it has made no progress for the timeout, so a slow transfer continues and a
 * stalled one rejects. On Android, blob-util's own timeout covers neither sending nor saving a file.
 */
function waitForTransfer(task, onUploadProgress) {
  let timeoutId;
  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => task.cancel(), INACTIVITY_TIMEOUT_MS);
  }

  restartTimeout();
  task.progress(restartTimeout);
  task.uploadProgress((sentBytes, totalBytes) => {
    restartTimeout();
    onUploadProgress?.(sentBytes / totalBytes);
  });
  return task.finally(() => clearTimeout(timeoutId));
}

async function uploadFile({ url, headers, uri, fileName, fields = {}, onProgress }) {
  const parts = [
    ...Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => ({ name, data: String(value) })),
    {
      name: 'file',
      filename: sanitizeFileName(fileName),
      data: BlobUtil.wrap(convertUriToPath(uri)),
    },
  ];
  const task = BlobUtil.config({ timeout: INACTIVITY_TIMEOUT_MS }).fetch(
    'POST',
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    parts,
  );
  const response = await waitForTransfer(task, onProgress);
  return { status: response.info().status, bodyText: await response.text() };
}

async function downloadFile({ url, headers, fileName }) {
  // The cache directory is the only one that both libraries' Android FileProviders cover.
  const path = `${BlobUtil.fs.dirs.CacheDir}/${sanitizeFileName(fileName)}`;
  const task = BlobUtil.config({ path, timeout: INACTIVITY_TIMEOUT_MS }).fetch('GET', url, headers);
  const response = await waitForTransfer(task);
  const { status } = response.info();
  if (status >= 200 && status < 300) {
    return { status, path };
  }
  // response.text() decodes a file as Latin-1, which corrupts the naira sign.
  const bodyText = await BlobUtil.fs.readFile(path, 'utf8');
  await BlobUtil.fs.unlink(path);
  return { status, bodyText };
}

async function shareFile({ path, mimeType }) {
  await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
}

/** Opens the share sheet instead if no installed Android app can show `mimeType`. */
async function openFile({ path, mimeType }) {
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.presentPreview(path);
    return;
  }
  try {
    await BlobUtil.android.actionViewIntent(path, mimeType);
  } catch (error) {
    if (error.code !== 'ENOAPP') {
      throw error;
    }
    await shareFile({ path, mimeType });
  }
}

export const fileTransfer = { uploadFile, downloadFile, openFile, shareFile };
