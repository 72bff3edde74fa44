const TESTS = '\\.test\\.tsx?$';
/** What needs a form library is exported from form-parts.ts, which Home's script leaves out. */
const ENTRANCE = '/features/[^/]+/(index|form-parts)\\.ts$';
const ROUTES = '^apps/mobile/src/app/';
const DEFINE_FEATURE = '/src/define-feature\\.ts$';
const HUBS =
  'assistant|books|cases|dashboard|documents|enforcement|help|history|overview|payments|privacy|secrets|registry|services';
/** Neither hubs nor services: anyone may build on them. */
const COMMON = 'audit|auth|fees|files|notifications|profile|staff|vehicles|zones';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TESTS, ...from },
  to,
});

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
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
      { path: '^apps/', pathNot: [TESTS, '/src/features/', ROUTES, DEFINE_FEATURE] },
      { path: '^apps/[^/]+/src/features/', pathNot: ENTRANCE },
    ),
    forbid(
      'routes-import-their-screens',
      { path: ROUTES },
      { path: '/src/features/', pathNot: [ENTRANCE, '-screen\\.tsx$'] },
    ),
    forbid(
      'hubs-say-what-they-need-in-parts',
      { path: DEFINE_FEATURE },
      { path: '/src/features/', pathNot: '/parts\\.ts$' },
    ),
    forbid(
      'hubs-name-no-service',
      { path: `/src/features/(${HUBS})/` },
      { path: '/src/features/', pathNot: `/src/features/(${HUBS}|${COMMON})/` },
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
