import { AUDIO_ENGINE_CONTRACT } from '../../../test/contract/audioEngineContract';
import { OfflinePlayer } from '../../../test/player/OfflinePlayer';
import { generateTone } from '../../../test/signal';

test.each(Object.entries(AUDIO_ENGINE_CONTRACT))('PlayerEngine %s', (_name, runCase) => {
  const player = new OfflinePlayer();
  return runCase({
    engine: player.engine,
    songUri: player.addSong([generateTone(220, 5)]),
    notAudioUri: player.addSong([new Float32Array()]),
    missingUri: 'missing',
    advanceTime: (durationSec) => void player.render(durationSec),
    interrupt: () => player.interrupted.emit('system'),
    denyMicrophone: () => void jest.spyOn(player.microphone, 'open').mockResolvedValue('denied'),
    fillDisk: () =>
      void jest.spyOn(player.exports, 'render').mockResolvedValue({ status: 'writeFailed' }),
  });
});
