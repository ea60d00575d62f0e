import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) => NAMES.map((name) => path.join(folder, name)));

export const CHROMIUM = process.env.CHROMIUM ?? onPath.find(existsSync);

export const launchChromium = (args = []) =>
  chromium.launch({ executablePath: CHROMIUM, args: ['--disable-quic', ...args] });
