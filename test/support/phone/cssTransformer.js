// Gives Jest the module that Metro makes of a stylesheet for a release build.
const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { join, relative } = require('node:path');

const ROOT = join(__dirname, '../../..');
const RELEASE = { platform: 'android', dev: false, minify: true, type: 'module' };

async function compile(path) {
  const { transformerPath, transformer } = require('../../../metro.config');
  const { transform } = require(transformerPath);
  const { output, dependencies } = await transform(
    transformer,
    ROOT,
    relative(ROOT, path),
    readFileSync(path),
    RELEASE,
  );
  const names = JSON.stringify(dependencies.map(({ name }) => name));
  return `const __d = (define) => define(global, require, null, null, module, exports, ${names});
${output[0].data.code}`;
}

module.exports = {
  // Metro's transformer is asynchronous, and Jest's may not be.
  process: (_css, path) => ({
    code: execFileSync(process.execPath, [__filename, path], { cwd: ROOT, encoding: 'utf8' }),
  }),

  // Tailwind finds classes by reading the source, so any of it can change the result.
  getCacheKey() {
    const hash = createHash('sha1').update(readFileSync(join(ROOT, 'package-lock.json')));
    for (const file of readdirSync(join(ROOT, 'src'), { recursive: true, withFileTypes: true })) {
      if (file.isFile()) hash.update(readFileSync(join(file.parentPath, file.name)));
    }
    return hash.digest('hex');
  },
};

if (require.main === module) compile(process.argv[2]).then((code) => process.stdout.write(code));
