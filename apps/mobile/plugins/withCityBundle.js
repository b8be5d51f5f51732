const { cpSync, existsSync, rmSync } = require('node:fs');
const { join } = require('node:path');
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

/** The folder that the map's style reads as `asset://basemap`. */
const ASSET_FOLDER = 'basemap';

function replaceFolder(from, to) {
  rmSync(to, { recursive: true, force: true });
  cpSync(from, to, { recursive: true });
}

/** Xcode flattens a group's files. Only a folder reference keeps the tiles' z/x/y paths. */
function addFolderReference(project, groupName) {
  const filepath = `${groupName}/${ASSET_FOLDER}`;
  if (project.hasFile(filepath)) return;
  IOSConfig.XcodeUtils.addResourceFileToGroup({ filepath, groupName, project, isBuildFile: true });
  const reference = project.hasFile(filepath);
  reference.lastKnownFileType = 'folder';
  for (const key of ['fileEncoding', 'explicitFileType']) delete reference[key];
}

/**
 * Copies the tiles and glyphs that `city-guide bundle` wrote into both native projects.
 * @type {import('expo/config-plugins').ConfigPlugin<{ dir: string }>}
 */
module.exports = function withCityBundle(config, { dir }) {
  const source = join(dir, ASSET_FOLDER);
  if (!existsSync(source)) throw new Error(`${source} is missing. Run "city-guide bundle" again.`);

  const withAndroid = withDangerousMod(config, [
    'android',
    (mod) => {
      replaceFolder(source, join(mod.modRequest.platformProjectRoot, 'app/src/main/assets', ASSET_FOLDER));
      return mod;
    },
  ]);
  return withXcodeProject(withAndroid, (mod) => {
    const { platformProjectRoot, projectName } = mod.modRequest;
    replaceFolder(source, join(platformProjectRoot, projectName, ASSET_FOLDER));
    addFolderReference(mod.modResults, projectName);
    return mod;
  });
};
