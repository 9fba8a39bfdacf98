import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { convertPathToUri, convertUriToPath } from './fileUri';

const TRANSFER_TIMEOUT_MS = 60_000;

async function uploadFile({ url, headers, uri, fileName, fields = {}, onProgress }) {
  const parts = [
    ...Object.entries(fields).map(([name, value]) => ({ name, data: String(value) })),
    { name: 'file', filename: fileName, data: BlobUtil.wrap(convertUriToPath(uri)) },
  ];
  const response = await BlobUtil.config({ timeout: TRANSFER_TIMEOUT_MS })
    .fetch('POST', url, { ...headers, 'Content-Type': 'multipart/form-data' }, parts)
    .uploadProgress((sentBytes, totalBytes) => onProgress?.(sentBytes / totalBytes));
  return { status: response.info().status, bodyText: await response.text() };
}

async function downloadFile({ url, headers, fileName }) {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
  const response = await BlobUtil.config({ path, timeout: TRANSFER_TIMEOUT_MS }).fetch(
    'GET',
    url,
    headers,
  );
  const { status } = response.info();
  if (status >= 200 && status < 300) {
    return { status, path };
  }
  const bodyText = await BlobUtil.fs.readFile(path, 'utf8');
  await BlobUtil.fs.unlink(path);
  return { status, bodyText };
}

async function openFile({ path, mimeType }) {
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.presentPreview(path);
  } else {
    await BlobUtil.android.actionViewIntent(path, mimeType);
  }
}

async function shareFile({ path, mimeType }) {
  await Share.open({ url: convertPathToUri(path), type: mimeType, failOnCancel: false });
}

export const fileTransfer = { uploadFile, downloadFile, openFile, shareFile };
