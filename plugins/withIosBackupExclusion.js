const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Documents/SQLite is expo-sqlite's default directory.
const EXCLUSION_CODE = `
    var databaseDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(resourceValues)
`;

/** Keeps the database out of iCloud Backup, as android.allowBackup = false does on Android. */
module.exports = function withIosBackupExclusion(appConfig) {
  return withAppDelegate(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: EXCLUSION_CODE,
      tag: 'database-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return config;
  });
};
