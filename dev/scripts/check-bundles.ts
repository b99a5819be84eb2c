// Exports the production entry point for Android and iOS, checks which modules each bundle holds,
// and prints the size of the Android export.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleErrors } from '@/dev/scripts/find-bundle-errors';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformExport>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const sizeBytes = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size, 0);

  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
  ],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');

for (const platform of PLATFORMS) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);

  for (const error of findBundleErrors(sources, process.cwd())) {
    console.error(`The ${platform} bundle ${error}`);
    process.exitCode = 1;
  }
}

const { bundle, assets } = fileMetadata.android;
const assetPaths = assets.map((asset) => asset.path);

console.log(`Android bytecode: ${formatTotalSize([bundle])}`);
console.log(`Android bytecode and assets: ${formatTotalSize([bundle, ...assetPaths])}`);
