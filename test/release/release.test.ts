import { describe, expect, test } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

// These tests read the output of `npm run export`.
const readExportedJson = (path) => JSON.parse(readFileSync(`dist/phone/${path}`, 'utf8'));

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  const { bundle } = readExportedJson('metadata.json').fileMetadata[platform];
  const projectSources = readExportedJson(`${bundle}.map`).sources.filter(
    (path) => !path.includes('node_modules'),
  );

  test('holds the scoring code', () => {
    expect(projectSources).toContain('/src/features/score/score-profile.ts');
  });

  test('holds no development or test code', () => {
    expect(projectSources.filter((path) => /^\/(dev|test|bench|scripts)\/|\.test\./.test(path))).toEqual([]);
  });
});

describe('the release Android manifest', () => {
  const output = execFileSync(process.execPath, [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ]);
  const { manifest } = JSON.parse(output.toString())._internal.modResults.android.manifest;

  test('requests no permission', () => {
    expect(manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')).toEqual([]);
  });

  test('allows no backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});
