import pLimit from 'p-limit';
import { describeError } from '../../utils/describeError';
import type { ObservableState } from '../../utils/ObservableState';
import type { EngineError, PlaybackState, Recording } from '../AudioEngine';
import { createRecordingName } from './fileNames';
import type { PlayerDriver } from './PlayerDriver';

/** Starts and stops recordings. An interruption or a write failure ends one and keeps its file. */
export class Recorder {
  private activeName: string | null = null;
  private readonly enqueue = pLimit(1);

  constructor(
    private readonly driver: PlayerDriver,
    private readonly playback: ObservableState<PlaybackState>,
    private readonly reportError: (error: EngineError) => void,
  ) {
    driver.output.onInterrupted(() => {
      this.stop().catch((error: unknown) => this.reportWriteFailure(describeError(error)));
    });
    driver.recordings.onWriteFailed((detail) => {
      const reportFailure = (): void => this.reportWriteFailure(detail);
      this.stop().then(reportFailure, reportFailure);
    });
  }

  /** Resolves with the recording's name. */
  async start(): Promise<string> {
    // A browser lets the output start only during the user's gesture.
    const outputStarted = this.driver.output.start();
    const fileOpened = this.enqueue(async () => {
      await outputStarted;
      if (this.activeName !== null) return this.activeName;
      const existingNames = (await this.driver.recordings.list()).map(({ name }) => name);
      const name = createRecordingName(new Date(), existingNames);
      await this.driver.recordings.start(name);
      this.setActiveName(name);
      return name;
    });
    const [, name] = await Promise.all([outputStarted, fileOpened]);
    return name;
  }

  stop(): Promise<Recording | null> {
    return this.enqueue(async () => {
      if (this.activeName === null) return null;
      try {
        return await this.driver.recordings.stop();
      } finally {
        this.setActiveName(null);
      }
    });
  }

  /** Newest first, without the one in progress. */
  list(): Promise<readonly Recording[]> {
    return this.enqueue(async () =>
      (await this.driver.recordings.list())
        .filter(({ name }) => name !== this.activeName)
        .sort((first, second) => (first.name < second.name ? 1 : -1)),
    );
  }

  private setActiveName(name: string | null): void {
    this.activeName = name;
    this.playback.update({ recording: name !== null });
  }

  private reportWriteFailure(detail: string): void {
    this.reportError({ code: 'recordingWriteFailed', detail });
  }
}
