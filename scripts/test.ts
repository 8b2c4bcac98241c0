// Lints, checks types and runs every test. It goes on after a failure and lists what failed at the end.
import { spawnSync } from 'node:child_process';
import { findChromium, findPostgres, findSeaweed } from '#testing/programs';

const PROGRAMS = [
  {
    found: findChromium(),
    tests: 'Browser journeys',
    fix: 'install Chromium (apt-get install chromium), or set CHROMIUM_PATH',
  },
  { found: findPostgres(), tests: 'PostgreSQL tests', fix: 'install PostgreSQL (apt-get install postgresql)' },
  {
    found: findSeaweed(),
    tests: 'S3 tests',
    fix: 'put SeaweedFS on the PATH (micromamba install -c conda-forge seaweedfs)',
  },
];
const STEPS = ['lint', 'typecheck', 'test:unit', 'test:native', ...(findChromium() ? ['test:journeys'] : [])];

const failed = STEPS.filter((step) => spawnSync(`npm run ${step}`, { stdio: 'inherit', shell: true }).status !== 0);

const missing = PROGRAMS.filter((program) => !program.found);
for (const { tests, fix } of missing) console.error(`\n!!! ${tests} DID NOT RUN. To run them, ${fix}.`);
if (failed.length > 0) console.error(`\nFailed: ${failed.join(', ')}`);
process.exitCode = failed.length > 0 || (process.env.CI && missing.length > 0) ? 1 : 0;
