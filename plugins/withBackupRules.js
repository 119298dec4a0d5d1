const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Only the projects go to the cloud, since Android drops a backup that passes 25 MB. A transfer
// between phones takes the images too. The Google token is useless elsewhere and goes nowhere.
const PROJECTS = '<include domain="database" path="."/>';
const ALL_BUT_TOKEN = '<exclude domain="sharedpref" path="SecureStore.xml"/>';

const RULES = [
  {
    attribute: 'fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${PROJECTS}</full-backup-content>`,
  },
  {
    attribute: 'dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${PROJECTS}</cloud-backup><device-transfer>${ALL_BUT_TOKEN}</device-transfer></data-extraction-rules>`,
  },
];

function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of RULES) writeFileSync(join(folder, `${name}.xml`), xml);
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  for (const { attribute, name } of RULES) application.$[`android:${attribute}`] = `@xml/${name}`;
  return mod;
}

/** expo-secure-store's own rules would leave the projects out of Android's backup. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
