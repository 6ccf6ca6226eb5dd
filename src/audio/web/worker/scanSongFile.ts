import { isTruncated } from '../../formats/isTruncated';
import type { SongScan } from '../../player/PlayerDriver';
import { createByteSource } from '../decoding/createByteSource';
import { openSongReader } from '../decoding/openSongReader';

export async function scanSongFile(file: Blob): Promise<SongScan> {
  const reader = await openSongReader(file);
  const extent = await reader.readExtent().finally(() => reader.dispose());
  return { ...extent, isTruncated: await isTruncated(createByteSource(file), extent) };
}
