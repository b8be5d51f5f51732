const { AndroidConfig } = require('expo/config-plugins');

/** Android's AsyncStorage refuses writes past 6 MB by default, which a library merged from several phones can reach. */
const STORAGE_MB = 64;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => String(STORAGE_MB) }],
  'withStorageRoom',
);
