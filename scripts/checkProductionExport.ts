// Fails when an exported bundle holds a development or test file, and prints the size of each export.
import { readFileSync, statSync } from 'node:fs';

const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e)\/|\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readExportedJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8')) as Content;
}

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/registerApp.tsx'))
    throw new Error(`The ${platform} source map has paths of an unexpected form`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);

  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  const byteCount = [...paths].reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(1)} MB of bytecode and assets, nothing from dev/`);
}
