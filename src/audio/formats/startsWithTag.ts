import { getTag } from './ByteSource';

/** Whether an ID3, APE or Lyrics3 tag starts at `offset`. */
export function startsWithTag(view: DataView, offset: number): boolean {
  return /^(ID3|TAG|APET|LYRI)/.test(getTag(view, offset));
}
