import { createWavWriter } from '../encoding/createWavWriter';
import { FileWriter } from '../files/FileWriter';
import { OUTPUT_SAMPLE_RATE } from '../outputSampleRate';
import type { PlayerWasm } from '../wasm/playerExports';
import type { RecordingMessage } from '../worklet/messages';

/** Settles with the file closed, after the worklet's last samples or the first failed write. */
export async function writeRecording(
  wasm: PlayerWasm,
  uri: string,
  port: MessagePort,
): Promise<void> {
  const blocks = new ReadableStream<Float32Array>({
    start(controller) {
      port.onmessage = ({ data }: MessageEvent<RecordingMessage>) =>
        data === null ? controller.close() : controller.enqueue(data);
    },
    cancel() {
      port.onmessage = null;
    },
  });
  const file = await FileWriter.create(uri);
  try {
    const writer = createWavWriter(wasm, file, OUTPUT_SAMPLE_RATE);
    await blocks.pipeTo(new WritableStream({ write: (samples) => writer.writeSamples(samples) }));
  } finally {
    file.close();
  }
}
