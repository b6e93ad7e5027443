// The import rules of docs/architecture.md.
const pureModules = [
  '^src/(domain|drivers|runtime|designer)/',
  '^src/widgets/.*[dD]efinitions?\\.ts$',
];

module.exports = {
  forbidden: [
    {
      name: 'release-imports-no-development-code',
      severity: 'error',
      from: { path: '^(src/|index\\.ts)' },
      to: { path: '^(dev|test|benchmarks)/' },
    },
    {
      name: 'pure-modules-import-no-framework',
      severity: 'error',
      from: { path: pureModules },
      to: { path: ['node_modules/(@?react|@?expo|@gluestack)', '^src/.*\\.tsx$'] },
    },
    {
      name: 'app-imports-no-node-module',
      severity: 'error',
      from: { path: '^src/' },
      to: { dependencyTypes: ['core'], dependencyTypesNot: ['type-only'] },
    },
    {
      name: 'only-entry-points-import-platform',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/platform/' },
      to: { path: '^src/platform/' },
    },
    {
      name: 'screens-use-no-sql-http-or-sockets',
      severity: 'error',
      from: { path: '^src/screens/' },
      to: {
        path: ['^src/storage/', 'node_modules/axios/', '^src/drivers/transport\\.ts$'],
        dependencyTypesNot: ['type-only'],
      },
    },
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-vague-module-names',
      severity: 'error',
      from: {},
      to: { path: '^src.*/(utils|helpers|common)[/.]' },
    },
    { name: 'no-web-variants', severity: 'error', from: {}, to: { path: '^src/.*\\.web\\.' } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
