import type { SongFiles } from '../../audio/web/files/SongFiles';
import { Emitter, type Subscribe } from '../../utils/Emitter';

/** Emits the URI of a file dropped anywhere on the window, which would otherwise navigate to it. */
export function watchDroppedFiles(songFiles: SongFiles): Subscribe<string> {
  const dropped = new Emitter<string>();
  window.addEventListener('dragover', (event) => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  });
  window.addEventListener('drop', (event) => {
    const file = event.dataTransfer?.files[0];
    if (file === undefined) return;
    event.preventDefault();
    dropped.emit(songFiles.addFile(file));
  });
  return dropped.subscribe;
}
