import { ACTIVITY_COLORS } from '../domain/activity'
import { BRAND_PALETTES } from './palettes'

const MIN_TEXT_CONTRAST = 4.5
const MIN_GRAPHIC_CONTRAST = 3

/** The relative luminance of WCAG 2. */
function getLuminance(color) {
    const [red, green, blue] = [1, 3, 5]
        .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
        .map((channel) =>
            channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
        )
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(firstColor, secondColor) {
    const luminances = [getLuminance(firstColor), getLuminance(secondColor)]
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const TEXT_PAIRS = [
    ...['surface', 'surfaceContainer', 'surfaceContainerHigh'].flatMap((background) =>
        ['onSurface', 'onSurfaceVariant', 'primary', 'error'].map((foreground) => [
            foreground,
            background,
        ]),
    ),
    ['onPrimary', 'primary'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['onSecondaryContainer', 'secondaryContainer'],
    ['onTertiaryContainer', 'tertiaryContainer'],
    ['onError', 'error'],
    ['onErrorContainer', 'errorContainer'],
    ['inverseOnSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
]

describe.each(Object.entries(BRAND_PALETTES))('the %s palette', (_scheme, palette) => {
    it.each(TEXT_PAIRS)('has AA contrast for %s text on %s', (foreground, background) => {
        expect(getContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST,
        )
    })

    it.each(ACTIVITY_COLORS)('has AA contrast for the activity color %s on a card', (color) => {
        expect(getContrast(color, palette.surfaceContainer)).toBeGreaterThanOrEqual(
            MIN_GRAPHIC_CONTRAST,
        )
    })
})
