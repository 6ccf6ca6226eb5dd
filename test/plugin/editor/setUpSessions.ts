import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildTestProgram } from '../pluginBuilds';
import { NativeSession } from './NativeSession';

/** Registers Jest hooks. The sessions of one test share a storage directory that starts absent. */
export function setUpSessions() {
  const sessions: NativeSession[] = [];
  let executablePath: string;
  let parentDirectory: string;
  const getStorageDirectory = () => join(parentDirectory, 'Nilas');

  beforeAll(() => {
    executablePath = buildTestProgram('nilas_session_host');
  });

  beforeEach(() => {
    parentDirectory = mkdtempSync(join(tmpdir(), 'nilas-storage-'));
  });

  afterEach(async () => {
    await Promise.all(sessions.splice(0).map((session) => session.close()));
    rmSync(parentDirectory, { recursive: true });
  });

  function startSession(): NativeSession {
    const session = new NativeSession(executablePath, getStorageDirectory());
    sessions.push(session);
    return session;
  }

  return { startSession, getStorageDirectory };
}
