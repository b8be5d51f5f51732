import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { npm } from '../run.mjs';

const LIMIT_MB = 10;
const PLATFORMS = ['ios', 'android'];
/** Hermes ships its compiler for Linux on x64 only. */
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

/**
 * Exports the app for both platforms.
 * @param {string} scratch
 * @returns {[claim: string, holds: boolean][]}
 */
export function checkBytecode(scratch) {
  const out = join(scratch, 'export');
  npm(
    'Exporting for iOS and Android',
    [
      ...['exec', '--workspace', 'apps/mobile', '--', 'expo', 'export', '--output-dir', out],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(CAN_COMPILE ? [] : ['--no-bytecode']),
    ],
    { quiet: true },
  );
  const { fileMetadata } = JSON.parse(readFileSync(join(out, 'metadata.json'), 'utf8'));
  return PLATFORMS.map((platform) => {
    const megabytes = statSync(join(out, fileMetadata[platform].bundle)).size / 1e6;
    const size = `${platform}: ${megabytes.toFixed(2)} MB`;
    return CAN_COMPILE
      ? [`${size} of bytecode, at most ${LIMIT_MB}`, megabytes <= LIMIT_MB]
      : [
          `${size} of JavaScript. Bytecode is NOT measured: Hermes has no compiler for Linux on Arm`,
          megabytes > 0,
        ];
  });
}
