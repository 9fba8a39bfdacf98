import { readBlob } from './readBlob';

const TRANSFER_TIMEOUT_MS = 60_000;

const objectUrlByPath = new Map();

async function uploadFile({ url, headers = {}, uri, fileName, fields = {}, onProgress }) {
  const form = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .forEach(([name, value]) => form.append(name, value));
  form.append('file', await readBlob(uri), fileName);

  // fetch reports no upload progress.
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.timeout = TRANSFER_TIMEOUT_MS;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = event => onProgress?.(event.loaded / event.total);
    request.onload = () => resolve({ status: request.status, bodyText: request.responseText });
    request.onerror = () => reject(new Error(`upload to ${url} failed: network error`));
    request.ontimeout = () =>
      reject(new Error(`upload to ${url} timed out after ${TRANSFER_TIMEOUT_MS} ms`));
    request.send(form);
  });
}

async function downloadFile({ url, headers, fileName }) {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS) });
  if (!response.ok) {
    return { status: response.status, bodyText: await response.text() };
  }
  objectUrlByPath.set(fileName, URL.createObjectURL(await response.blob()));
  return { status: response.status, path: fileName };
}

async function saveToDownloads({ path }) {
  const link = document.createElement('a');
  link.href = objectUrlByPath.get(path);
  link.download = path;
  link.click();
}

export const fileTransfer = {
  uploadFile,
  downloadFile,
  openFile: saveToDownloads,
  shareFile: saveToDownloads,
};
