/** Metro's asset ids by file name. Empty until `npm run regions:bundle` has built a region. */
export function getBundledRegionAssets(): Map<string, number> {
  const context = require.context('../../regions', true, /^\.\/built\/\w+\.region$/);
  return new Map(context.keys().map((key) => [key.replace('./built/', ''), context<number>(key)]));
}
