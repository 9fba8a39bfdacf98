import { useApiMutation } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{ file: { uri: string, fileName: string }, pins: Schemas['ImportPin'][] }} upload
 * @returns {Promise<Schemas['ImportResult']>}
 */
function uploadSpreadsheet(api, url, kind, upload) {
  return api.uploadFile(url, {
    path: { import_kind: kind },
    uri: upload.file.uri,
    fileName: upload.file.fileName,
    fields: { pins: JSON.stringify(upload.pins) },
  });
}

export function usePreviewImport(kind) {
  return useApiMutation({
    request: (api, upload) =>
      uploadSpreadsheet(api, '/imports/{import_kind}/preview', kind, upload),
  });
}

export function useCommitImport(kind) {
  return useApiMutation({
    request: (api, upload) => uploadSpreadsheet(api, '/imports/{import_kind}', kind, upload),
    invalidates: kind === 'catalog' ? ['catalog'] : ['properties', 'leases', 'team', 'home'],
  });
}
