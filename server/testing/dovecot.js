import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { ImapFlow } from 'imapflow';
import { freePort } from '../platform/free-port.js';
import { eventually } from './waiting.js';

const env = { ...process.env, PATH: `${process.env.PATH}${path.delimiter}/usr/sbin` };

/** The settings below are those of version 2.3, which 2.4 no longer reads. */
export const HAS_DOVECOT = /^2\.3\./.test(spawnSync('dovecot', ['--version'], { env }).stdout);

/** A self-signed certificate for loopback, which a process trusts only through `NODE_EXTRA_CA_CERTS`. */
function makeCertificate(folder) {
  const options = '-x509 -nodes -newkey rsa:2048 -subj /CN=Dovecot -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', ['req', ...options, '-keyout', 'key.pem', '-out', 'cert.pem'], {
    cwd: folder,
    stdio: 'ignore',
  });
  return `${folder}/cert.pem`;
}

function settings(folder, { port, password }, tlsPort) {
  const { uid, gid, username } = os.userInfo();
  const NOBODY = 65_534;
  const asSelf = () => `
    default_login_user = ${username}
    default_internal_user = ${username}
    default_internal_group = ${String(spawnSync('id', ['-gn']).stdout).trim()}`;
  return `
    ${uid === 0 ? '' : asSelf()}
    base_dir = ${folder}/run
    state_dir = ${folder}/run
    log_path = ${folder}/log
    listen = 127.0.0.1
    protocols = imap
    ssl_cert = <${folder}/cert.pem
    ssl_key = <${folder}/key.pem
    first_valid_uid = 1
    mail_location = maildir:${folder}/mail/%n
    passdb {
      driver = static
      args = password=${password} nodelay=y
    }
    userdb {
      driver = static
      args = uid=${uid || NOBODY} gid=${uid ? gid : NOBODY}
    }
    service anvil {
      chroot =
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
      inet_listener imaps {
        port = ${tlsPort}
      }
    }
  `;
}

/** A Dovecot of the test file's own, on loopback. `mailbox` is what an admin would enter, and `client` is signed in to it. */
export async function startDovecot() {
  const mailbox = {
    host: '127.0.0.1',
    port: await freePort(),
    security: 'none',
    account: 'leads',
    password: 'made-up',
  };
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dovecot-'));
  fs.mkdirSync(`${folder}/mail`);
  // Started by root, Dovecot handles mail as another user.
  fs.chmodSync(folder, 0o755);
  fs.chmodSync(`${folder}/mail`, 0o777);
  const [certificate, tlsPort] = [makeCertificate(folder), await freePort()];
  fs.writeFileSync(`${folder}/dovecot.conf`, settings(folder, mailbox, tlsPort));
  const dovecot = spawn('dovecot', ['-F', '-c', `${folder}/dovecot.conf`], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(dovecot, 'exit');

  let client;
  after(async () => {
    client?.close();
    dovecot.kill();
    await exited;
    fs.rmSync(folder, { recursive: true, maxRetries: 5 });
  });
  await eventually(() => {
    const { host, port, account, password } = mailbox;
    client = new ImapFlow({
      host,
      port,
      secure: false,
      doSTARTTLS: false,
      auth: { user: account, pass: password },
      logger: false,
    });
    return client.connect().then(
      () => true,
      () => false,
    );
  }, 'Dovecot');
  return { mailbox, client, certificate, tlsPort };
}
