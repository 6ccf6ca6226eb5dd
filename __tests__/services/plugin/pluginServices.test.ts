import fc from 'fast-check';
import { decodeText, formatRequest } from '../../../src/audio/plugin/message';
import type { PluginServices } from '../../../src/services/Services';
import { connectServices, encodeField, FakeSession } from '../../../test/plugin/editor/FakeSession';

jest.useFakeTimers();

let session: FakeSession;
let services: PluginServices;

beforeEach(async () => {
  session = new FakeSession();
  services = await connectServices(session);
});

test('any text travels as one field without quotes, spaces or newlines', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const request = formatRequest(1, 'setPresetId', [`"\n ${text}`]);

    expect(request).toMatch(/^1 setPresetId [A-Za-z0-9+/=]+$/);
    expect(decodeText(request.split(' ')[2])).toBe(`"\n ${text}`);
  });
  fc.assert(property, { seed: 1 });
});

describe('preset id', () => {
  test('it is read from the host', () => {
    expect(services.host.getPresetId()).toBe('factory/default');
  });

  test('it follows a preset that the host loads', () => {
    const listener = jest.fn(() => services.host.getPresetId());
    services.host.onChanged(listener);
    session.report('presetId', encodeField('factory/slow-tide'));

    expect(listener).toHaveLastReturnedWith('factory/slow-tide');
  });

  test('the echo of an earlier choice does not replace a later one', async () => {
    const listener = jest.fn();
    services.host.onChanged(listener);
    services.host.setPresetId('user/first');
    services.host.setPresetId('user/second');
    await jest.runAllTimersAsync();

    expect(services.host.getPresetId()).toBe('user/second');
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('storage', () => {
  /** Resolves with the error, if there is one. */
  async function appendText(): Promise<unknown> {
    const update = services.storage.update('presets/v1', (text) => `${text} ours`);
    const outcome = update.catch((error) => error);
    await jest.runAllTimersAsync();
    return outcome;
  }

  test('a missing file reads as null', async () => {
    session.handlers.readStorage = () => [''];

    expect(await services.storage.read('presets/v1')).toBeNull();
  });

  test('an update is applied again after another writer came first', async () => {
    const storedTexts = ['old', 'theirs'];
    const swapStorage = jest.fn().mockReturnValueOnce([0]).mockReturnValue([1]);
    session.handlers.readStorage = () => [encodeField(storedTexts.shift()!)];
    session.handlers.swapStorage = swapStorage;
    await appendText();

    const expectedFields = ['presets-v1', 'theirs', 'theirs ours'];
    expect(swapStorage).toHaveBeenLastCalledWith(...expectedFields.map(encodeField));
  });

  test('an update fails when the lock is never released', async () => {
    session.handlers.readStorage = () => [''];
    session.handlers.swapStorage = () => [0];

    expect(String(await appendText())).toContain('"presets/v1" was still locked');
  });

  test('a failed read is reported and leads to no write', async () => {
    session.handlers.readStorage = () => {
      throw new Error('read: Input/output error');
    };

    expect(String(await appendText())).toContain('Input/output error');
    expect(session.commands).not.toContain('swapStorage');
  });

  test('a file that is not UTF-8 is not overwritten if its backup fails', async () => {
    session.handlers.readStorage = () => [encodeField(Uint8Array.of(0x5b, 0xff, 0x5d))];
    const swapStorage = jest.fn().mockReturnValue([0]);
    session.handlers.swapStorage = swapStorage;

    expect(await appendText()).toBeDefined();
    expect(swapStorage.mock.calls.map(([name]) => decodeText(name))).not.toContain('presets-v1');
  });
});
