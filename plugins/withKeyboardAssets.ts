import { execFileSync } from 'node:child_process';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Compiles the extension's script and lexicon on every prebuild, which fails if they do not. */
const withKeyboardAssets: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      execFileSync('npm', ['run', '--silent', 'compile'], {
        cwd: modConfig.modRequest.projectRoot,
        stdio: 'inherit',
      });
      return modConfig;
    },
  ]);

export default withKeyboardAssets;
