import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PREVIEW_FOLDER } from './address';

// Expo fixes a web build's address when it builds. We give it this mark, and then swap the mark for
// the folder that the files turn out to be served from.
const MARK = '/__preview__';
const SCRIPTS = join(PREVIEW_FOLDER, '_expo/static/js/web');
const FIND_FOLDER =
  'self.previewFolder ??= new URL(self.document?.currentScript.src ?? location.href)' +
  '.pathname.split("/_expo/")[0];';

function rewrite(file: string, change: (text: string) => string): void {
  writeFileSync(file, change(readFileSync(file, 'utf8')));
}

execSync(`expo export --platform web --output-dir ${PREVIEW_FOLDER}`, {
  stdio: 'inherit',
  env: { ...process.env, WEB_BASE_URL: MARK },
});
rewrite(join(PREVIEW_FOLDER, 'index.html'), (html) => html.replaceAll(MARK, '.'));
const quotedMark = new RegExp(`(?<!\\\\)"${MARK}`, 'g');
for (const script of readdirSync(SCRIPTS)) {
  rewrite(
    join(SCRIPTS, script),
    (code) => FIND_FOLDER + code.replace(quotedMark, 'self.previewFolder+"'),
  );
}
