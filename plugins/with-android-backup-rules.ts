import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/**
 * From Android 12 these rules decide: nothing goes to the cloud, and a direct transfer to a new
 * phone takes the journal along. Before that, `allowBackup: false` turns both off.
 */
const withAndroidBackupRules: ConfigPlugin = (config) => {
  config = withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$, {
      'android:dataExtractionRules': `@xml/${RULES}`,
      // A dependency of the compressor asks for backups, which would fail the manifest merge.
      'tools:replace': 'android:allowBackup',
    });
    return mod;
  });

  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const rules = {
        'cloud-backup': { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) },
        'device-transfer': { include: { $: { domain: 'file', path: 'data' } } },
      };
      const path = join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`);
      await XML.writeXMLAsync({ path, xml: { 'data-extraction-rules': rules } });
      return mod;
    },
  ]);
};

export default withAndroidBackupRules;
