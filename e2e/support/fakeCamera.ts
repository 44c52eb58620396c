import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { chromiumOptions } from '@test/support/chromium'
import sharp from 'sharp'
import { test as base } from './fixtures'

const [WIDTH, HEIGHT] = [640, 480]

async function writeVideo(file, image) {
  const brightness = image
    ? await sharp(image)
        .resize(WIDTH, HEIGHT, { fit: 'contain', background: '#fff' })
        .removeAlpha()
        .greyscale()
        .raw()
        .toBuffer()
    : Buffer.alloc(WIDTH * HEIGHT, 128)
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`)
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128)
  writeFileSync(`${file}.next`, Buffer.concat([header, brightness, noColour]))
  renameSync(`${file}.next`, file)
}

/** Tests in the whole Chromium, whose camera plays a file. */
export const test = base.extend({
  videoFile: [
    async ({ browserName }, provide) => {
      const folder = mkdtempSync(path.join(tmpdir(), `beekeeping-log-${browserName}-camera-`))
      await writeVideo(path.join(folder, 'camera.y4m'))
      await provide(path.join(folder, 'camera.y4m'))
      rmSync(folder, { recursive: true })
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ videoFile }, provide) =>
      provide({
        ...chromiumOptions,
        args: [
          ...chromiumOptions.args,
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoFile}`,
        ],
      }),
    { scope: 'worker' },
  ],

  /** Allows the camera, and sets the image that it sees when it is next opened. */
  pointCameraAt: async ({ videoFile, context }, provide) => {
    await context.grantPermissions(['camera'])
    await provide(image => writeVideo(videoFile, image))
  },
})
