import { captureOutput } from '../../../scripts/process/runCommand';

interface ProcessEntry {
  id: number;
  parentId: number;
  groupId: number;
  isZombie: boolean;
  name: string;
}

function listProcesses(): ProcessEntry[] {
  const lines = captureOutput('ps', ['-eo', 'pid=,ppid=,pgid=,state=,comm=']).trim().split('\n');
  return lines.map((line) => {
    const [id, parentId, groupId, state, name] = line.trim().split(/\s+/);
    return { id: +id, parentId: +parentId, groupId: +groupId, isZombie: state === 'Z', name };
  });
}

/** Includes helpers that have ended and that the host has not reaped. */
export function listHelperIds(hostProcessId: number): number[] {
  return listProcesses()
    .filter(({ parentId, name }) => parentId === hostProcessId && name === 'nilas-editor')
    .map(({ id }) => id);
}

/** The running helpers and WebKit's processes under them. */
export function listHelperGroup(...helperIds: number[]): ProcessEntry[] {
  return listProcesses().filter(
    ({ groupId, isZombie }) => helperIds.includes(groupId) && !isZombie,
  );
}
