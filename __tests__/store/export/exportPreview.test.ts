import { DEFAULT_PARAMS, type ParameterSet } from '../../../src/constants/parameters';
import { previewExport, type ExportPreviewInput } from '../../../src/store/export/exportPreview';
import {
  buildExportJobRequest,
  parseSeconds,
  LENGTH_RANGE,
} from '../../../src/store/export/exportJobRequest';
import { SAMPLE_SONG } from '../../../test/standIn/StandInAudioEngine';

const MARKERS = [{ id: 1, timeSec: 2, action: 'freeze', layer: false }] as const;
const OPTIONS = {
  preferredContent: 'asPlayed',
  format: 'wav24',
  lengthText: '60',
  tailText: '10',
} as const;

function createPreview(context: Partial<ExportPreviewInput>, params: Partial<ParameterSet> = {}) {
  return previewExport({
    source: 'demo',
    playing: false,
    frozen: false,
    markers: [],
    preferredContent: 'asPlayed',
    params: { ...DEFAULT_PARAMS, ...params },
    ...context,
  });
}

describe('previewExport', () => {
  test.each([
    [{ source: 'song', markers: MARKERS }, {}, 'markers'],
    [
      { source: 'song', markers: MARKERS, preferredContent: 'currentHold', frozen: true },
      {},
      'hold',
    ],
    [{ source: 'demo', markers: MARKERS }, {}, 'none'],
    [{ source: 'song' }, { autoFreeze: true }, 'autoFreeze'],
    [{ source: 'song' }, { mode: 'smear' }, 'smear'],
    [{ source: 'mic' }, { mode: 'smear' }, 'none'],
  ] as const)('%j with %j has the wet origin %s', (context, params, expected) => {
    expect(createPreview(context, params).wetOrigin).toBe(expected);
  });

  test.each([
    [{ source: 'mic' }, {}, 'noHold'],
    [{ source: 'mic', frozen: true }, {}, null],
    [{ source: 'demo', frozen: true }, { mix: 0 }, 'mixIsDry'],
    [{ source: 'demo', frozen: true, playing: true }, { mix: 0 }, null],
    [{ source: 'song' }, { mix: 1 }, 'mixIsWet'],
    [{ source: 'demo' }, {}, null],
  ] as const)('%j with %j has the silence cause %s', (context, params, expected) => {
    expect(createPreview(context, params).silenceCause).toBe(expected);
  });

  test('a Clear marker without a tap does not keep the current hold out of the export', () => {
    const markers = [{ ...MARKERS[0], action: 'clear' }] as const;
    expect(createPreview({ source: 'song', markers, frozen: true }).content).toBe('currentHold');
  });
});

describe('buildExportJobRequest', () => {
  test('a song is exported whole, whatever the length field holds', () => {
    const options = { ...OPTIONS, lengthText: '' };
    expect(
      buildExportJobRequest(createPreview({ source: 'song' }), options, SAMPLE_SONG),
    ).toMatchObject({
      title: 'Harbour Lights (Nilas)',
      lengthSec: SAMPLE_SONG.durationSec,
    });
  });

  test('a silent render is not offered', () => {
    expect(buildExportJobRequest(createPreview({ source: 'mic' }), OPTIONS, null)).toBeNull();
  });
});

describe('parseSeconds', () => {
  test.each([
    ['10', 10],
    ['600', 600],
    [' 12.5 ', 12.5],
    ['12,5', 12.5],
  ])('reads %j', (text, expected) => {
    expect(parseSeconds(text, LENGTH_RANGE)).toBe(expected);
  });

  test.each(['', '.', '9.9', '601', '-20', '1e2', '0x20', '1:30', '1.2.3'])(
    'refuses %j',
    (text) => {
      expect(parseSeconds(text, LENGTH_RANGE)).toBeNull();
    },
  );
});
