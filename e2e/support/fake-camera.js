import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const [WIDTH, HEIGHT] = [640, 480];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

prepareZXingModule({
  overrides: { wasmBinary: fs.readFileSync(new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm'))) },
});

/** The brightness of a frame that has the symbol in its middle. */
function draw({ data, width, height }) {
  const frame = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  const scale = Math.floor(Math.min((0.8 * WIDTH) / width, (0.6 * HEIGHT) / height));
  const [left, top] = [(WIDTH - width * scale) >> 1, (HEIGHT - height * scale) >> 1];
  for (let y = 0; y < height * scale; y += 1) {
    for (let x = 0; x < width * scale; x += 1) {
      const isDark = data[Math.floor(y / scale) * width + Math.floor(x / scale)] === 0;
      if (isDark) frame[(top + y) * WIDTH + left + x] = BLACK;
    }
  }
  return frame;
}

/**
 * A video file that Chromium plays as its camera when launched with `launchArguments`. It reads the file each time
 * a page opens the camera, so `show(text, format)` decides what the next scan sees.
 */
export function fakeCameraForFile() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'forecourt-camera-'));
  const file = path.join(folder, 'camera.y4m');
  after(() => fs.rmSync(folder, { recursive: true }));

  function write(brightness) {
    const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
    fs.writeFileSync(
      `${file}.next`,
      Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR)]),
    );
    fs.renameSync(`${file}.next`, file);
  }
  const showNothing = () => write(Buffer.alloc(WIDTH * HEIGHT, NO_COLOUR));
  showNothing();

  return {
    launchArguments: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    showNothing,
    show: async (text, format = 'QRCode') => write(draw((await writeBarcode(text, { format })).symbol)),
  };
}
