import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';

const everything = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

/** From Android 12, `allowBackup: false` no longer stops a copy from one phone to another. */
const withNoDeviceTransfer: ConfigPlugin = (config) => {
  const withRulesNamed = withAndroidManifest(config, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return android;
  });

  return withDangerousMod(withRulesNamed, [
    'android',
    async (android) => {
      await XML.writeXMLAsync({
        path: `${android.modRequest.platformProjectRoot}/app/src/main/res/xml/${RULES}.xml`,
        xml: {
          'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything },
        },
      });
      return android;
    },
  ]);
};

export default withNoDeviceTransfer;
