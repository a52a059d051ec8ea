// Imports run down this list, never up.
const APP_LAYERS = ['app', 'components/screens', 'components/common', 'hooks', 'store', 'services', '(i18n|constants)'];

const forbid = (name, from, to) => ({ name, severity: 'error', from: { path: from }, to: { path: to } });

module.exports = {
  forbidden: [
    ...APP_LAYERS.slice(1).map((layer, i) =>
      forbid(
        `upwards-from-layer-${i + 1}`,
        `^mobile/src/${layer}/`,
        `^mobile/src/(${APP_LAYERS.slice(0, i + 1).join('|')})/`,
      ),
    ),
    {
      name: 'no-screen-uses-another',
      severity: 'error',
      from: { path: '^mobile/src/components/screens/([^/]+)/', pathNot: 'shell/laterScreens\\.ts$' },
      to: { path: '^mobile/src/components/screens/', pathNot: '^mobile/src/components/screens/$1/' },
    },
    { name: 'no-circles', severity: 'error', from: {}, to: { circular: true } },
    forbid('domain-stands-alone', '^domain/', '^(stories|backend|mobile)/'),
    forbid('stories-use-only-domain', '^stories/', '^(backend|mobile)/'),
    forbid('backend-never-uses-app', '^backend/', '^mobile/'),
    forbid('app-never-uses-backend-or-books', '^mobile/', '^(backend|stories/src/(books|kit|pack))/'),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    webpackConfig: { fileName: 'scripts/appAliases.js' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['require', 'default'] },
  },
};
