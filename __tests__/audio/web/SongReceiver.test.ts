import { SongReceiver } from '../../../src/audio/web/worklet/SongReceiver';

test("the reply to a chunk transfers the chunk's buffer off the audio thread", () => {
  const port = { onmessage: null, postMessage: jest.fn() };
  const receiver = new SongReceiver({ pushSongChunk: () => true }, port);
  const chunk = new Uint8Array(16);

  port.onmessage({ data: chunk });
  receiver.pushPendingChunks();

  const [, transferList] = port.postMessage.mock.lastCall;
  expect(transferList).toContain(chunk.buffer);
});
