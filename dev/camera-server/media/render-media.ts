// Renders scene.svg to video.mp4 and snapshot.jpg. Needs Chromium and ffmpeg:
// npx tsx dev/camera-server/media/render-media.ts
import { Buffer } from 'node:buffer';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { launchBrowser } from '../../../scripts/browser/browser';

const FRAMES_PER_SECOND = 15;
const DURATION_SECONDS = 8;
const SNAPSHOT_TIME_SECONDS = 3.2;
/** H.264 Main profile in 4:2:0 plays in Chromium and on every phone. */
const ENCODER_ARGUMENTS = '-c:v libx264 -profile:v main -pix_fmt yuv420p -preset slow -crf 26 -movflags +faststart'.split(' ');

async function renderMedia(): Promise<void> {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: 960, height: 540 } });
  await page.goto(pathToFileURL(path.join(__dirname, 'scene.svg')).href);

  function seekAnimation(seconds: number): Promise<void> {
    return page.locator('svg').evaluate((svg: SVGSVGElement, time) => {
      svg.pauseAnimations();
      svg.setCurrentTime(time);
    }, seconds);
  }

  const frames: Buffer[] = [];
  for (let frameIndex = 0; frameIndex < DURATION_SECONDS * FRAMES_PER_SECOND; frameIndex += 1) {
    await seekAnimation(frameIndex / FRAMES_PER_SECOND);
    frames.push(await page.screenshot());
  }
  await seekAnimation(SNAPSHOT_TIME_SECONDS);
  await page.screenshot({ path: path.join(__dirname, 'snapshot.jpg'), quality: 82 });
  await browser.close();

  const inputArguments = ['-y', '-loglevel', 'error', '-f', 'image2pipe', '-framerate', String(FRAMES_PER_SECOND), '-i', '-'];
  execFileSync('ffmpeg', [...inputArguments, ...ENCODER_ARGUMENTS, path.join(__dirname, 'video.mp4')], { input: Buffer.concat(frames) });
}

void renderMedia();
