import pino from 'pino';

export const createLog = (level) =>
  pino(
    {
      level,
      base: { pid: process.pid },
      // A database error's other properties quote the row, which is a customer's data.
      serializers: { err: ({ name, code, message, stack }) => ({ name, code, message, stack }) },
    },
    // Lines go out in blocks, at least twice a second and at exit. A pipe keeps workers' writes apart up to 4 kB.
    pino.destination({ sync: false, minLength: 3072, maxWrite: 4096, periodicFlush: 500 }),
  );
