// Fails if a file that is generated from the OpenAPI definition was out of date.
const { execSync } = require('node:child_process');
const { readFileSync } = require('node:fs');

const GENERATED_FILES = [
  'server/api/types.gen.go',
  'server/api/route/route.gen.go',
  'src/api/schema.d.ts',
  'admin/src/api/schema.d.ts',
];

const previousContents = GENERATED_FILES.map(filePath => readFileSync(filePath));
execSync('npm run --silent generate', { stdio: 'inherit' });
const changedFiles = GENERATED_FILES.filter(
  (filePath, index) => !readFileSync(filePath).equals(previousContents[index]),
);

if (changedFiles.length > 0) {
  console.error(`Out of date and now regenerated, so commit: ${changedFiles.join(', ')}`);
  process.exitCode = 1;
}
