const DEV_MODULE_PATH = /^(?:\.\.\/|\/)*(?:dev|tests)\/|node_modules\/@toolmuster\/dev\//;

/** Throws unless `modulePaths`, relative to the repository, include `entryPath` and nothing from dev/ or tests/. */
export function assertProductionModules(bundleName: string, entryPath: string, modulePaths: string[]): void {
  const devPaths = modulePaths.filter((modulePath) => DEV_MODULE_PATH.test(modulePath));
  if (devPaths.length > 0)
    throw new Error(`The ${bundleName} bundle contains development modules: ${devPaths.join(', ')}`);
  if (!modulePaths.includes(entryPath))
    throw new Error(`The module list of the ${bundleName} bundle lacks its entry ${entryPath}`);
  console.log(`${bundleName}: ${modulePaths.length} modules, none from dev/ or tests/`);
}
