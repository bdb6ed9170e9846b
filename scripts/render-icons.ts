import { chromium } from '@playwright/test';

import { createRingPaths, RINGS_VIEW_SIZE } from '../src/shared/ui/ring-paths';
import { DARK_COLORS, HERO_COLORS, LIGHT_COLORS } from '../src/shared/ui/theme';
import { getChromiumPath } from './chromium';

type IconSpec = { name: string; size: number; ringsPercent: number; stroke: string; background?: string };

const ICONS: IconSpec[] = [
  { name: 'icon', size: 1024, ringsPercent: 72, stroke: HERO_COLORS.accent, background: LIGHT_COLORS.hero },
  { name: 'favicon', size: 96, ringsPercent: 86, stroke: HERO_COLORS.accent, background: LIGHT_COLORS.hero },
  // Android masks an adaptive icon to the central 61% of the image.
  { name: 'adaptive-icon', size: 1024, ringsPercent: 50, stroke: HERO_COLORS.accent },
  { name: 'splash', size: 1024, ringsPercent: 90, stroke: LIGHT_COLORS.accent },
  { name: 'splash-dark', size: 1024, ringsPercent: 90, stroke: DARK_COLORS.accent },
];

function createIconHtml({ ringsPercent, stroke, background = 'transparent' }: IconSpec): string {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg width="${ringsPercent}%" viewBox="0 0 ${RINGS_VIEW_SIZE} ${RINGS_VIEW_SIZE}">
      <path d="${createRingPaths(4).join('')}" fill="none" stroke="${stroke}" stroke-width="5.25" />
    </svg>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(createIconHtml(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: icon.background === undefined });
  }
  await browser.close();
}

void renderIcons();
