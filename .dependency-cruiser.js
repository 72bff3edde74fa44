const TESTS = '\\.test\\.tsx?$';
const ENTRANCE = '/features/[^/]+/(index|deferred)\\.ts$';
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TESTS, ...from },
  to,
});

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'production-knows-no-tooling',
      { path: '^(apps|packages)/' },
      { path: '^(dev|test|bench|build)/' },
    ),
    forbid('packages-know-no-app', { path: '^packages/' }, { path: '^apps/' }),
    forbid(
      'domain-is-pure',
      { path: '^packages/domain/' },
      { pathNot: '^(packages/domain|node_modules)/' },
    ),
    forbid(
      'apps-meet-in-the-contract',
      { path: '^(apps/[^/]+)/' },
      { path: '^apps/', pathNot: '^$1/' },
    ),
    forbid(
      'clients-take-only-types-from-the-contract',
      { path: '^(apps/(?!server)|packages/client/)' },
      { path: '^packages/contract/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'features-meet-through-their-index',
      { path: '^(apps/[^/]+/src/features/[^/]+)/' },
      { path: '^apps/[^/]+/src/features/', pathNot: ['^$1/', ENTRANCE] },
    ),
    forbid(
      'features-are-entered-by-their-index',
      { path: '^apps/', pathNot: [TESTS, '/src/features/', '^apps/mobile/src/app/'] },
      { path: '^apps/[^/]+/src/features/', pathNot: ENTRANCE },
    ),
    forbid(
      'home-waits-for-nothing-deferred',
      { path: '^apps/mobile/src/(features/[^/]+|ui|api)/index\\.ts$' },
      {
        path: ['/deferred\\.ts$', 'node_modules/(yup|react-hook-form|@shopify/flash-list)/'],
        reachable: true,
      },
    ),
    forbid(
      'foundations-know-no-feature',
      { path: '^apps/[^/]+/src/(platform|integrations|ui|device|api|storage|i18n)/' },
      { path: '^apps/[^/]+/src/features/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(public|dist|\\.expo|\\.cache)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
