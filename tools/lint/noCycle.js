const { readFileSync } = require('node:fs');
const { join, relative } = require('node:path');

const ts = require('typescript');

const ROOT = join(__dirname, '../..');
const OPTIONS = {
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  paths: { '@/*': [join(ROOT, 'src/*')] },
};
const known = new Map();

/** The project's own files that this text imports, with where it does so. */
function importsIn(file, text) {
  return ts.preProcessFile(text).importedFiles.flatMap(({ fileName, pos }) => {
    if (!/^(\.|@\/)/.test(fileName)) return [];
    const found = ts.resolveModuleName(fileName, file, OPTIONS, ts.sys).resolvedModule;
    return found ? { target: found.resolvedFileName, pos } : [];
  });
}

function pathBetween(file, goal, seen) {
  if (file === goal) return [file];
  if (seen.has(file)) return null;
  seen.add(file);
  if (!known.has(file)) known.set(file, importsIn(file, readFileSync(file, 'utf8')));
  for (const { target } of known.get(file)) {
    const path = pathBetween(target, goal, seen);
    if (path) return [file, ...path];
  }
  return null;
}

/** `import/no-cycle` passes over imports of types, which tie two files together just as much. */
module.exports = {
  create: ({ filename, sourceCode, report }) => ({
    Program() {
      const imports = importsIn(filename, sourceCode.text);
      known.set(filename, imports);
      for (const { target, pos } of imports) {
        const path = pathBetween(target, filename, new Set());
        if (!path) continue;
        const message = `Import cycle: ${path.map((file) => relative(ROOT, file)).join(' → ')}`;
        report({ loc: sourceCode.getLocFromIndex(pos), message });
      }
    },
  }),
};
