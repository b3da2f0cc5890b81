import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openElevationModel } from './elevationModel';

const VOID = -32_768;

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'wayside-elevation-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Writes a square tile in which every row is `rowM`. */
function writeTile(fileName: string, rowM: number[]): void {
  const samples = Int16Array.from(rowM.flatMap(() => rowM));
  writeFileSync(path.join(directory, fileName), Buffer.from(samples.buffer).swap16());
}

describe('openElevationModel', () => {
  it('interpolates between samples', () => {
    writeTile('N42E001.hgt', [0, 100, 200, 300, 400]);

    expect(openElevationModel(directory)({ lat: 42.5, lon: 1.375 })).toBeCloseTo(150);
  });

  it('fills a void from its neighbours', () => {
    writeTile('N42E001.hgt', [0, 100, VOID, VOID, 400]);

    expect(openElevationModel(directory)({ lat: 42.5, lon: 1.5 })).toBeCloseTo(200);
  });

  it('finds a tile in the southern and western hemispheres', () => {
    writeTile('S34W071.hgt', [700, 700]);

    expect(openElevationModel(directory)({ lat: -33.4, lon: -70.6 })).toBeCloseTo(700);
  });

  it('returns NaN outside every tile', () => {
    writeTile('N42E001.hgt', [700, 700]);

    expect(openElevationModel(directory)({ lat: 43.5, lon: 1.5 })).toBeNaN();
  });
});
