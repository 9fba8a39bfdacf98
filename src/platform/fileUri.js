// Pickers, Image and the share sheet use percent-encoded file URIs; blob-util uses plain paths.

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function convertPathToUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
