/**
 * An update reaches only the builds with its fingerprint, so that must follow the native code alone.
 *
 * @type {import('expo/fingerprint').Config}
 */
module.exports = {
  sourceSkips: ['ExpoConfigVersions', 'PackageJsonScriptsAll', 'GitIgnore'],
  // `app.config.ts` loads these. What they contribute is hashed as part of the evaluated configuration.
  ignorePaths: [
    'components/**/*',
    'domain/**/*',
    'lib/**/*',
    'config/buildSettings.ts',
    '**/node_modules/{tsx,esbuild,get-tsconfig,resolve-pkg-maps}/**/*',
  ],
};
