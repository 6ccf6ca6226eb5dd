import { Emitter } from '../../utils/Emitter';
import type { ObservableState } from '../../utils/ObservableState';
import {
  SOURCES,
  type InputSelection,
  type InterruptionReason,
  type PlaybackState,
  type Source,
  type SourceResult,
} from '../AudioEngine';
import type { CommandSender } from './CommandSender';
import { Microphone } from './Microphone';
import type { PlayerDriver } from './PlayerDriver';
import { ALL_INPUT_CHANNELS } from './protocol';
import type { SongStream } from './SongStream';
import type { PlayerStatus } from './status';

/** Decides which source plays, and what an interruption or a failed source does to it. */
export class Transport {
  private readonly interrupted = new Emitter<InterruptionReason>();
  readonly onInterrupted = this.interrupted.subscribe;

  private readonly microphone: Microphone;
  private sourceRequestCount = 0;

  constructor(
    private readonly driver: PlayerDriver,
    private readonly commands: CommandSender,
    private readonly playback: ObservableState<PlaybackState>,
    private readonly songStream: SongStream,
  ) {
    this.microphone = new Microphone(driver.microphone, () => {
      const { source, playing } = playback.get();
      return source === 'mic' && playing;
    });
    driver.output.onInterrupted((reason) => this.interrupt(reason));
    driver.output.onFailed(() => {
      this.stop();
      this.microphone.setAudible(false);
    });
    driver.songs.onStreamFailed(() => this.abandonSource('song'));
    songStream.onEnded(() => this.stop());
  }

  /** A request that a later one overtakes, such as a pending permission prompt, changes nothing. */
  async setSource(source: Source, uri?: string): Promise<SourceResult> {
    this.sourceRequestCount += 1;
    const requestIndex = this.sourceRequestCount;
    const isLatest = (): boolean => requestIndex === this.sourceRequestCount;
    const applyResult = (result: SourceResult): SourceResult => {
      if (isLatest()) this.applySource(result === 'ok' ? source : 'demo');
      return result;
    };

    if (source === 'demo') return applyResult('ok');
    if (source === 'mic') return this.microphone.open(applyResult);
    const found = await this.songStream.findSong(uri);
    if (typeof found === 'string') return applyResult(found);
    if (isLatest()) this.songStream.load(found);
    return applyResult('ok');
  }

  async setInput({ deviceId, channel }: InputSelection): Promise<SourceResult> {
    this.microphone.selectDevice(deviceId);
    this.commands.send('setInputChannel', channel ?? ALL_INPUT_CHANNELS);
    return this.playback.get().source === 'mic' ? this.setSource('mic') : 'ok';
  }

  /** Rejects, with the source stopped, if the output cannot start. */
  async play(): Promise<void> {
    this.commands.send('setMuted', 0);
    this.commands.send('setPlaying', 1);
    this.playback.update({ playing: true, interrupted: false });
    try {
      await Promise.all([this.driver.output.start(), this.reopenMicrophone()]);
    } catch (error) {
      this.stop();
      throw error;
    }
  }

  stop(): void {
    this.commands.send('setPlaying', 0);
    this.playback.update({ playing: false });
    this.microphone.closeIfUnused();
  }

  handleStatus(status: PlayerStatus): void {
    this.microphone.setAudible(status.microphoneAudible !== 0);
    this.playback.update({ feedbackDucked: status.feedbackDucked !== 0 });
  }

  private applySource(source: Source): void {
    this.commands.send('setSource', SOURCES.indexOf(source));
    this.playback.update({ source });
    this.microphone.closeIfUnused();
  }

  private async reopenMicrophone(): Promise<void> {
    if (this.playback.get().source !== 'mic') return;
    await this.microphone.open((result) => {
      if (result === 'ok' || this.playback.get().source !== 'mic') return;
      this.abandonSource('mic');
      this.interrupt('inputLost');
    });
  }

  /** Stops first, so that the demo does not start unasked in the middle of a performance. */
  private abandonSource(source: Source): void {
    if (this.playback.get().source !== source) return;
    this.stop();
    this.applySource('demo');
  }

  private interrupt(reason: InterruptionReason): void {
    this.commands.send('setPlaying', 0);
    this.commands.send('setMuted', 1);
    this.playback.update({ playing: false, interrupted: true });
    this.microphone.setAudible(false);
    this.interrupted.emit(reason);
  }
}
