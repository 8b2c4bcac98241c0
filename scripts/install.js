// Runs `npm install` when the dependencies are missing or stale, and then builds what is stale.
// It is plain JavaScript because it runs before anything is installed.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const isCurrent = changedAt('node_modules/.package-lock.json') >= changedAt('package-lock.json');

// onnxruntime would download GPU files that Branchline does not use, and npm drops it when that fails.
const env = { ...process.env, ONNXRUNTIME_NODE_INSTALL: 'skip' };
if (!isCurrent) console.log('Installing dependencies. The first time takes a minute or two…');
execSync(isCurrent ? 'npm run --silent build' : 'npm install', { stdio: 'inherit', env });
