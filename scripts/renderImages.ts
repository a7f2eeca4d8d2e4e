// Renders assets/images from assets/sources with the system's Chromium.
import { readFile } from 'node:fs/promises'
import { chromium } from '@playwright/test'
import { LAUNCH_OPTIONS } from '../e2e/support/browser'

interface ImageSpec {
    source: string
    sizePx: number
    /** The source's width as a fraction of `sizePx`. */
    scale: number
    color: string
    accent?: string
    background?: string
}

const MARK = { source: 'mark', sizePx: 1024 }
const ON_PRIMARY = { color: '#FFFFFF', accent: '#FFC25E' }
const SHORTCUT = { sizePx: 432, scale: 0.34, color: '#FFFFFF' }

// A launcher's mask can remove everything outside the middle 61% of an adaptive icon.
const IMAGES: Record<string, ImageSpec> = {
    icon: { ...MARK, ...ON_PRIMARY, scale: 0.68, background: '#006B5E' },
    'adaptive-icon': { ...MARK, ...ON_PRIMARY, scale: 0.46 },
    'monochrome-icon': { ...MARK, scale: 0.46, color: '#FFFFFF' },
    'splash-light': { ...MARK, scale: 0.62, color: '#006B5E', accent: '#E08A2B' },
    'splash-dark': { ...MARK, scale: 0.62, color: '#83D5C6', accent: '#FFC25E' },
    'notification-icon': { ...MARK, sizePx: 96, scale: 0.9, color: '#FFFFFF' },
    'shortcut-clock-in': { ...SHORTCUT, source: 'clock-in' },
    'shortcut-clock-out': { ...SHORTCUT, source: 'clock-out' },
}

async function buildPage(image: ImageSpec): Promise<string> {
    const svg = await readFile(`assets/sources/${image.source}.svg`, 'utf8')
    return `<style>
        body {
            display: grid; place-items: center; height: 100vh; margin: 0;
            color: ${image.color};
            background: ${image.background ?? 'transparent'};
            --accent: ${image.accent ?? image.color};
        }
        svg { width: ${image.scale * 100}vw }
    </style>${svg}`
}

async function renderImages(): Promise<void> {
    const browser = await chromium.launch(LAUNCH_OPTIONS)
    const page = await browser.newPage()
    for (const [name, image] of Object.entries(IMAGES)) {
        await page.setViewportSize({ width: image.sizePx, height: image.sizePx })
        await page.setContent(await buildPage(image))
        await page.screenshot({
            path: `assets/images/${name}.png`,
            omitBackground: image.background === undefined,
        })
    }
    await browser.close()
}

void renderImages()
