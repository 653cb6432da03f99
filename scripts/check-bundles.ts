import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { decode } from '@jridgewell/sourcemap-codec';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(?:dev|tests|scripts|benchmarks|node_modules\/(?:sql\.js|react-native-web|react-dom))\//;
const MAX_BYTECODE_BYTE_COUNT = 5_800_000;
const MAX_TOTAL_BYTE_COUNT = 9_000_000;
const REPORTED_PACKAGE_COUNT = 15;

type Platform = typeof PLATFORMS[number];
type ExportedFiles = { bundle: string; assets: { path: string }[] };
type SourceMap = { sources: string[]; mappings: string };

function readExportedJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as T;
}

function getByteCount(relativePath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
}

function checkSources(platform: Platform, { sources }: SourceMap): void {
  const nonProductionSources = sources.filter(source => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  if (nonProductionSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${nonProductionSources.join(', ')}`);
  }
}

function checkSize(platform: Platform, { bundle, assets }: ExportedFiles): void {
  const bytecodeByteCount = getByteCount(bundle);
  const totalByteCount = assets.reduce((sum, asset) => sum + getByteCount(asset.path), bytecodeByteCount);
  console.log(`${platform}: ${bytecodeByteCount} bytes of bytecode, ${totalByteCount} bytes with assets`);
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT || totalByteCount > MAX_TOTAL_BYTE_COUNT) {
    throw new Error(`The ${platform} bundle must have at most ${MAX_BYTECODE_BYTE_COUNT} bytes of bytecode and ${MAX_TOTAL_BYTE_COUNT} bytes with assets`);
  }
}

/** In a Hermes source map, a column is a bytecode offset. Strings and function headers belong to no source. */
function printInstructionSizes({ sources, mappings }: SourceMap): void {
  const packageNames = sources.map(source => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? 'nightlatch');
  const segments = decode(mappings)[0] ?? [];
  const byteCounts = new Map<string, number>();
  for (const [segmentIndex, [offset, sourceIndex = -1]] of segments.entries()) {
    const packageName = packageNames[sourceIndex] ?? '(unmapped)';
    const nextOffset = segments[segmentIndex + 1]?.[0] ?? offset;
    byteCounts.set(packageName, (byteCounts.get(packageName) ?? 0) + nextOffset - offset);
  }
  const rows = [...byteCounts].map(([packageName, instructionByteCount]) => ({ packageName, instructionByteCount }));
  console.table(rows.sort((first, second) => second.instructionByteCount - first.instructionByteCount).slice(0, REPORTED_PACKAGE_COUNT));
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], { stdio: 'inherit' });
const { fileMetadata } = readExportedJson<{ fileMetadata: Record<Platform, ExportedFiles> }>('metadata.json');

for (const platform of PLATFORMS) {
  const sourceMap = readExportedJson<SourceMap>(`${fileMetadata[platform].bundle}.map`);
  printInstructionSizes(sourceMap);
  checkSources(platform, sourceMap);
  checkSize(platform, fileMetadata[platform]);
}
