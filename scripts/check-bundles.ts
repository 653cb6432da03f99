import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(?:dev|tests|scripts|benchmarks|node_modules\/(?:sql\.js|react-native-web|react-dom))\//;

type Platform = typeof PLATFORMS[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }> };

function readExportedJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as T;
}

function getByteCount(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

function checkBundle(platform: Platform): void {
  const { bundle, assets } = readExportedJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const nonProductionSources = sources.filter(source => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  if (nonProductionSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${nonProductionSources.join(', ')}`);
  }
  const assetByteCount = assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0);
  console.log(`${platform}: ${getByteCount(bundle)} bytes of bytecode, ${assetByteCount} bytes of assets`);
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], { stdio: 'inherit' });
PLATFORMS.forEach(checkBundle);
