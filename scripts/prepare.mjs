// npm runs this before it packs, and after every install in the checkout. Only a package needs the builds.
import { build } from './tasks.mjs';

/** npm sets this while it readies a clone that it was asked to install from a git URL. */
const FROM_GIT = '_PACOTE_NO_PREPARE_';

if (process.env[FROM_GIT] || ['pack', 'publish'].includes(process.env.npm_command ?? '')) {
  // The build may install, which runs this file again and must not take on the outer command's options.
  for (const name of [FROM_GIT, 'npm_config_dry_run', 'npm_config_json']) delete process.env[name];
  build([]);
}
