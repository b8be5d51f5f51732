// Installs the package outside the checkout, as an operator would, and serves the sample city from there.
// It comes from `npm pack`, or with --git from this repository's last commit, which takes a whole build.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT } from './run.mjs';

/** @param {string} cwd @param {string[]} args @returns {string} */
const npmIn = (cwd, args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

/** @param {string} workspace @returns {Record<string, string>} */
const dependenciesOf = (workspace) =>
  JSON.parse(readFileSync(join(ROOT, workspace, 'package.json'), 'utf8')).dependencies;

/** A package has no workspaces, so the root names what the server needs again. Core is built into it. */
function checkDependencies() {
  const needed = dependenciesOf('apps/server');
  delete needed['@city-guide/core'];
  assert.deepEqual(dependenciesOf('.'), needed, "The root's dependencies must be those of apps/server");
}

/** @param {string} home @returns {string} What to install. */
function pack(home) {
  npmIn(ROOT, ['pack', '--loglevel=warn', '--pack-destination', home]);
  return join(home, String(readdirSync(home).find((name) => name.endsWith('.tgz'))));
}

/** npm leaves some names out of a package, and the preview's fonts lie in folders named after their packages. @param {string} installed */
function checkNothingLeftOut(installed) {
  const built = readdirSync(join(ROOT, 'dist'), { recursive: true, encoding: 'utf8' });
  assert.deepEqual(
    built.filter((file) => /^(server|web|admin)\b/.test(file) && !existsSync(join(installed, 'dist', file))),
    [],
  );
}

/** @param {string} origin */
async function checkServed(origin) {
  /** @param {string} path */
  const get = async (path) => {
    const response = await fetch(new URL(path, origin));
    assert.equal(response.status, 200, path);
    return response;
  };
  await get('/health');
  const { city, spots } = await (await get('/content')).json();
  assert.ok(city.sample && spots.length > 0, 'The sample city has spots');
  await get(spots.flatMap((/** @type {{photos: string[]}} */ spot) => spot.photos)[0]);
  await get(`/route?from=${city.start.lat},${city.start.lng}&to=${spots[0].lat},${spots[0].lng}&mode=walk`);
  await get('/map/glyphs/NotoSans/0-255.pbf');
  for (const page of ['/', '/admin']) {
    const script = /<script[^>]* src="([^"]+)"/.exec(await (await get(page)).text())?.[1];
    assert.ok(script, `${page} loads a script`);
    await (await get(script)).arrayBuffer();
  }
}

/** @param {string} home */
async function checkCommand(home) {
  const env = { ...process.env, DATABASE_URL: '', VALHALLA_URL: '' };
  const command = join(home, 'node_modules', '.bin', 'city-guide');
  const server = spawn(command, ['serve', '--port', '0'], {
    cwd: home,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const { value: line } = await createInterface(server.stdout)[Symbol.asyncIterator]().next();
    const origin = /http:\S+/.exec(line ?? '')?.[0];
    assert.ok(origin, 'The server prints its address');
    await checkServed(origin);
  } finally {
    server.kill();
    await exited;
  }
  assert.equal(server.exitCode, 0, 'The server stops cleanly');
}

checkDependencies();
const fromGit = process.argv.includes('--git');
const home = mkdtempSync(join(tmpdir(), 'city-guide-package-'));
try {
  const source = fromGit ? `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}` : pack(home);
  writeFileSync(join(home, 'package.json'), '{"private": true}');
  console.log(`Installing ${source}…`);
  npmIn(home, ['install', '--no-audit', '--no-fund', '--prefer-offline', source]);
  if (!fromGit) checkNothingLeftOut(join(home, 'node_modules', 'city-guide'));
  await checkCommand(home);
  console.log('The installed package serves the sample city, its preview and its back office.');
} finally {
  rmSync(home, { recursive: true, force: true });
}
