const TIME_TO_START_MS = 60_000;

export async function handOverFile(name, bytes) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_START_MS);
}

/** What a browser has saved belongs to its user. */
export async function forgetDownloads() {}
