import pino from 'pino';

export const createLog = (level) =>
  pino(
    {
      level,
      base: { pid: process.pid },
      // A database error's other properties quote the row, which is a customer's data.
      serializers: { err: ({ name, code, message, stack }) => ({ name, code, message, stack }) },
    },
    pino.destination({ sync: false }),
  );
