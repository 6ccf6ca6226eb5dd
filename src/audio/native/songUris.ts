/** An imported song: the picker's copy in a directory of its own under the document directory. */
export interface StoredSong {
  /** A UUID that the picker chose. */
  readonly directoryName: string;
  /** For display. It is never part of a path. */
  readonly name: string;
}

/** Every copy has this name, so a picked file's own name never reaches the file system. */
export const COPY_FILE_NAME = 'content';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const SONG_URI_PATTERN = /^nilas-song:([^/]+)\/(.*)$/s;

export function isCopyDirectoryName(name: string): boolean {
  return UUID_PATTERN.test(name);
}

/** The URI holds no absolute path, since iOS moves the app's container at every update. */
export function createSongUri({ directoryName, name }: StoredSong): string {
  return `nilas-song:${directoryName}/${name}`;
}

export function parseSongUri(uri: string): StoredSong | null {
  const match = SONG_URI_PATTERN.exec(uri);
  if (match === null || !isCopyDirectoryName(match[1])) return null;
  return { directoryName: match[1], name: match[2] };
}
