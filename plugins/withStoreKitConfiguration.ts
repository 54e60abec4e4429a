import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import identifiers from '../src/identifiers.json';

const FILE_NAME = 'Products.storekit';

const STOREKIT_CONFIGURATION = {
  identifier: '50494D44',
  version: { major: 3, minor: 0 },
  settings: { _locale: 'en_US', _storefront: 'THA' },
  products: [
    {
      type: 'NonConsumable',
      productID: identifiers.unlockProductId,
      internalID: '1',
      referenceName: 'Unlock',
      displayPrice: '199',
      familyShareable: false,
      localizations: [
        {
          locale: 'en_US',
          displayName: 'Unlimited Thai',
          description: 'Removes the daily limit on all your devices.',
        },
      ],
    },
  ],
  nonRenewingSubscriptions: [],
  subscriptionGroups: [],
};

/** Xcode resolves the identifier from inside the workspace bundle. */
const SCHEME_REFERENCE = `<StoreKitConfigurationFileReference identifier = "../${FILE_NAME}" />`;

function addSchemeReference(schemePath: string): void {
  const scheme = readFileSync(schemePath, 'utf8');
  writeFileSync(schemePath, scheme.replace('</LaunchAction>', `   ${SCHEME_REFERENCE}\n   $&`));
}

/** Makes a run from Xcode buy from a local test store. Archives do not include the file. */
const withStoreKitConfiguration: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { modRequest, modResults: project } = modConfig;
    writeFileSync(
      path.join(modRequest.platformProjectRoot, FILE_NAME),
      JSON.stringify(STOREKIT_CONFIGURATION, null, 2),
    );
    project.addFile(FILE_NAME, project.getFirstProject().firstProject.mainGroup, {
      lastKnownFileType: 'text',
    });
    IOSConfig.Paths.findSchemePaths(modRequest.projectRoot).forEach(addSchemeReference);
    return modConfig;
  });

export default withStoreKitConfiguration;
