const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
