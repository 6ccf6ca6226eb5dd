import type { ReactElement } from 'react';

import type { ImportedSong } from '../../audio/AudioEngine';
import { describeSongDamage } from '../../store/describeSongDamage';
import { Banner } from '../Banner';

export function SongDamageBanner({ song }: { readonly song: ImportedSong }): ReactElement | null {
  const message = describeSongDamage(song);
  return message === null ? null : <Banner tone="warning" message={message} />;
}
