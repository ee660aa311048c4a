const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const EXCLUDE_DOCUMENTS_SWIFT = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

function writeAndroidRules(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, `${RULES_NAME}.xml`), RULES_XML);
  return config;
}

function referenceAndroidRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return config;
}

function excludeIosDocuments(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    tag: 'exclude-documents-from-backup',
    src: config.modResults.contents,
    newSrc: EXCLUDE_DOCUMENTS_SWIFT,
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    offset: 0,
    comment: '//',
  }).contents;
  return config;
}

// From Android 12, `allowBackup=false` does not stop a transfer to a new phone. On iOS,
// AsyncStorage excludes its own directory, but saved reports are in Documents.
module.exports = function withoutBackups(config) {
  return withPlugins(config, [
    [withDangerousMod, ['android', writeAndroidRules]],
    [withAndroidManifest, referenceAndroidRules],
    [withAppDelegate, excludeIosDocuments],
  ]);
};
