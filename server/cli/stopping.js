/** Ends the process on Ctrl+C or `kill`, once `stop` has finished. */
export function onStop(stop) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= stop().then(() => process.exit())));
}
