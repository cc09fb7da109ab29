import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { describe, expect, it } from '@jest/globals';

/** The rules that this text breaks, were it that file. */
function brokenRules(file, input) {
  const args = ['eslint', '--format', 'json', '--stdin', '--stdin-filename', file];
  const { stdout } = spawnSync('npx', args, { cwd: join(__dirname, '../..'), input });
  return JSON.parse(String(stdout))[0].messages.map(({ ruleId }) => ruleId);
}

describe('the lint rules', () => {
  it('keep setup.ts below the stores that import it', () => {
    const input = "export { Text } from '@/components/Text';";
    expect(brokenRules('src/setup.ts', input)).toContain('import/no-restricted-paths');
  });

  it('forbid a cycle, even one of types', () => {
    const input = "export type { Wire } from './wire';";
    expect(brokenRules('src/wire/timer.ts', input)).toEqual(['local/no-cycle']);
  });
});
