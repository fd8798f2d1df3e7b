import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Agent, fetch } from 'undici';
import { MANUAL } from './manual';
import { freePorts, launch, newFolder, until } from './processes';

const TEMPORARY = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Real nginx with the manual's block, in front of `upstream`. Returns how to fetch through it. */
export async function startNginx(upstream, edit = (block) => block) {
  const [port] = await freePorts(1);
  const folder = newFolder();
  const selfSigned =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=shop ' +
    '-addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', selfSigned.split(' '), { cwd: folder, stdio: 'ignore' });
  const block = /```nginx\n([^`]+)```/
    .exec(MANUAL)[1]
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll('/etc/ssl/shop.example', folder)
    .replace('http://127.0.0.1:4000', upstream);
  const settings = `daemon off; master_process off; pid ${folder}/pid; events {}
    ${process.getuid?.() === 0 ? 'user root;' : ''}
    http {
      access_log off;
      ${TEMPORARY.map((kind) => `${kind}_temp_path ${folder}/${kind};`).join('')}
      # In place of nginx's own 60 seconds, which the block must override just the same.
      proxy_read_timeout 1s;
      ${edit(block)}
    }`;
  writeFileSync(join(folder, 'nginx.conf'), settings);
  launch('/usr/sbin/nginx', ['-p', folder, '-e', 'stderr', '-c', join(folder, 'nginx.conf')]);

  const dispatcher = new Agent({ connect: { ca: readFileSync(join(folder, 'fullchain.pem')) } });
  const through = (path, options?) =>
    fetch(`https://127.0.0.1:${port}/api${path}`, { ...options, dispatcher });
  await until(() => through('/health').catch(() => undefined));
  return through;
}
