// npm runs `prepare` after every install in a checkout, where a build would only cost time. It is
// also the one script that npm runs to pack a git URL, for a project in some other folder.
import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const project = realpathSync(process.env.npm_config_local_prefix ?? '.');
if (project !== realpathSync('.')) {
  execFileSync(process.execPath, ['scripts/setup.js', 'build'], { stdio: 'inherit' });
}
