import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import {
  createExportJob,
  getScratchPath,
  phone,
  setUpPhone,
} from '../../../test/bridge/setUpPhone';

const PRESET_TEXT = '{"name":"Glöckchen ❄ 𝄞"}';

function pickTextFile(text: string) {
  writeFileSync(getScratchPath('presets.json'), text);
  phone.system.documents.pickedPath = getScratchPath('presets.json');
}

describe.each(['ios', 'android'] as const)('%s', (os) => {
  setUpPhone(os);

  test('the share sheet receives the exported file and its type', async () => {
    const job = await phone.engine.exportOffline(createExportJob({ format: 'm4a256' }));

    await phone.app.services.shareFile(job.outputUri!);

    const [{ url, urls, type }] = phone.system.shareSheet.requests;
    expect(existsSync(fileURLToPath(url ?? urls![0]))).toBe(true);
    expect(type).toBe('audio/mp4');
  });

  test('presets are saved as UTF-8 through the save dialog', async () => {
    await phone.app.services.presetFiles.save('Nilas presets.json', PRESET_TEXT);

    expect(phone.system.documents.savedFiles).toEqual([
      { name: 'Nilas presets.json', text: PRESET_TEXT },
    ]);
    expect(readdirSync(phone.system.cacheDirectory)).toEqual([]);
  });
});

describe('on either system', () => {
  setUpPhone();

  test('a dismissed share sheet is not an error', async () => {
    phone.system.shareSheet.isDismissed = true;

    await expect(phone.app.services.shareFile('file:///Drone.wav')).resolves.toBeUndefined();
  });

  test('a dismissed save dialog is not an error', async () => {
    phone.system.documents.dismissesSaveDialog = true;

    await expect(phone.app.services.presetFiles.save('a.json', '{}')).resolves.toBeUndefined();
  });

  test('saving presets on a full disk rejects', async () => {
    await phone.app.host.limitFileSize(1);

    await expect(phone.app.services.presetFiles.save('a.json', '{}')).rejects.toThrow(
      'Cannot write',
    );
  });

  test('a preset file is read without its byte order mark, and its copy is removed', async () => {
    pickTextFile(`\ufeff${PRESET_TEXT}`);

    const result = await phone.app.services.presetFiles.open(1000);

    expect(result).toEqual({ status: 'ok', text: PRESET_TEXT });
    expect(readdirSync(phone.system.cacheDirectory)).toEqual([]);
  });

  test('an oversized preset file is refused', async () => {
    pickTextFile(PRESET_TEXT);

    expect(await phone.app.services.presetFiles.open(10)).toEqual({ status: 'tooLarge' });
  });

  test('a dismissed preset picker is cancelled', async () => {
    expect(await phone.app.services.presetFiles.open(1000)).toEqual({ status: 'cancelled' });
  });

  test('storage reads from AsyncStorage', async () => {
    phone.system.storage.values.set('presets/v1', '[]');

    expect(await phone.app.services.storage.read('presets/v1')).toBe('[]');
  });
});
