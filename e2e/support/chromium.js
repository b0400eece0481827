import {execFileSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {chromium} from 'playwright-core';
import {startStandIn} from './standIn.js';

const root = fileURLToPath(new URL('../..', import.meta.url));

export const launchChromium = () =>
  chromium.launch({
    executablePath:
      process.env.CHROMIUM ??
      execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim(),
  });

/** The stand-in, serving the web preview from app/dist or from WEB_ROOT. */
export const startPreview = ({photos = false} = {}) =>
  startStandIn(root, {
    STAND_IN_WEB_ROOT: process.env.WEB_ROOT ?? `${root}app/dist`,
    ...(photos && {STAND_IN_PHOTOS: '1'}),
  });
