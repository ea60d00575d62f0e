// A backup is gzipped lines of JSON: a header, then batches of rows as `{ table, columns, rows }`, then a footer.
import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { UsageError } from '../../platform/errors.js';

export const FORMAT = 'forecourt-backup-1';

/** The file appears only once it is whole and on disk. Only its owner can read it. */
export async function writeLines(file, lines) {
  const draft = `${file}.${randomUUID().slice(0, 8)}.part`;
  try {
    const output = createWriteStream(draft, { mode: 0o600, flush: true });
    await pipeline(lines, createGzip({ level: 3 }), output);
    await fs.rename(draft, file);
  } catch (error) {
    await fs.rm(draft, { force: true });
    throw error.syscall ? new UsageError(`Cannot write ${file}: ${error.code}`) : error;
  }
}

export const notABackup = (file) => new UsageError(`${file} is damaged, or is not a Forecourt backup.`);

/** Gives each line as a record, and reads no further ahead than that. */
export async function* readEntries(file) {
  const source = createReadStream(file);
  const text = createGunzip().setEncoding('utf8');
  source.on('error', (error) => text.destroy(error)).pipe(text);
  let line = '';
  try {
    for await (const chunk of text) {
      const [end, ...starts] = chunk.split('\n');
      line += end;
      for (const start of starts) {
        yield JSON.parse(line);
        line = start;
      }
    }
  } catch (error) {
    throw error.syscall ? new UsageError(`Cannot read ${file}: ${error.code}`) : notABackup(file);
  } finally {
    source.destroy();
  }
}
