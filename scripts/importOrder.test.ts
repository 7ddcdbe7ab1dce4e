import { execFileSync } from 'node:child_process';

const LINT = `
  import { Linter } from 'eslint';
  import typescript from 'typescript-eslint';
  import { importOrder } from './scripts/importOrder.mjs';
  const config = {
    files: ['**/*.ts'],
    languageOptions: { parser: typescript.parser },
    plugins: { project: { rules: { importOrder } } },
    rules: { 'project/importOrder': 'error' },
  };
  const cases = JSON.parse(process.argv[1]);
  console.log(JSON.stringify(cases.map(([file, code]) => new Linter().verify(code, config, file).length)));
`;

test('an import against the order is rejected, in any form', () => {
  const cases = [
    ['src/common/model/a.ts', "import type { A } from '../outbox/outbox';", 1],
    ['src/common/api/calls/a.ts', "export * from '../../storage/format';", 1],
    ['src/common/outbox/a.ts', "import('../strings');", 1],
    ['src/common/platform/ocr/a.ts', "import '../../reading';", 1],
    ['src/common/unlisted/a.ts', "import '../model/capture';", 1],
    ['scripts/a.ts', "import '../bench/index';", 1],
    ['server/office/export/a.ts', "import type { A } from '../../http/problems';", 1],
    ['server/intake/a.ts', "import type { Core } from '../core';", 1],
    ['server/context.ts', "import './accounts/users';", 1],
    ['server/office/a.ts', "import '../recovery/recover';", 1],
    ['server/http/a.ts', "import '../testing';", 1],
    ['server/unlisted.ts', "import './errors';", 1],
    ['server/cli.ts', "import './threadPool.cjs';", 0],
    ['server/store/a.ts', "import '../../src/common/model/limits';", 0],
    ['bench/a.ts', "import '../server/store/database';", 0],
    ['src/common/platform/ocr/a.ts', "import '../storage/disk';", 0],
    ['src/common/outbox/a.ts', "import '../model/capture';", 0],
  ];
  const args = ['--input-type=module', '--eval', LINT, JSON.stringify(cases)];
  const faults = JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
  expect(faults).toEqual(cases.map(([, , count]) => count));
});
