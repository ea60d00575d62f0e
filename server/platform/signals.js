import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { newId } from './ids.js';

const CHANNEL = 'forecourt';
// NOTIFY carries under 8,000 bytes, so messages travel as base64 in parts.
const PART_LENGTH = 7000;
// Each NOTIFY wakes every process, so under load the messages of this long go together.
const PAUSE_MS = 25;

/**
 * Messages to every API process, this one included. They are hints: what must survive a crash is a row.
 * They go out after the commit, because a NOTIFY inside it would make PostgreSQL commit one transaction at a time.
 */
export class Signals extends EventEmitter {
  #origin = newId();
  #outgoing = [];
  #partsByOrigin = new Map();
  #sending = null;
  #db = null;

  /** Joins the other processes on the same PostgreSQL server. The embedded database has none. */
  async connect(db, listen, log) {
    this.#db = db;
    this.log = log;
    await listen(
      CHANNEL,
      (part) => this.#receive(part),
      () => this.emit('gap'),
    );
  }

  send(topic, message) {
    this.emit(topic, message);
    if (!this.#db) return;
    this.#outgoing.push([topic, message]);
    this.#sending ??= this.#flush();
  }

  async drained() {
    await this.#sending;
  }

  async #flush() {
    while (this.#outgoing.length > 0) {
      await new Promise(setImmediate);
      const encoded = Buffer.from(JSON.stringify(this.#outgoing.splice(0))).toString('base64');
      const chunks = encoded.match(new RegExp(`.{1,${PART_LENGTH}}`, 'g'));
      const parts = chunks.map((chunk, index) => `${this.#origin} ${index} ${chunks.length} ${chunk}`);
      await sql`select pg_notify(${CHANNEL}, part) from unnest(${parts}::text[]) as part`
        .execute(this.#db)
        .catch((err) => this.log.warn({ err }, 'Other processes were not signalled'));
      await sleep(PAUSE_MS);
    }
    this.#sending = null;
  }

  #receive(part) {
    const [origin, index, count, chunk] = part.split(' ');
    if (origin === this.#origin) return;
    const chunks = [...(index === '0' ? [] : (this.#partsByOrigin.get(origin) ?? [])), chunk];
    this.#partsByOrigin.set(origin, chunks);
    if (chunks.length < Number(count)) return;
    this.#partsByOrigin.delete(origin);
    for (const [topic, message] of JSON.parse(Buffer.from(chunks.join(''), 'base64'))) this.emit(topic, message);
  }
}
