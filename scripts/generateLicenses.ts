// Writes the data of the licenses screen from the packages in the output of `npm run build`.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { readExportedBundles, readJson } from './exportedBundles'

const OUTPUT_PATH = 'assets/licenses.json'

interface Notice {
    name: string
    license: string
    text: string
}

function readStandardText(license: string): string {
    return readFileSync(`scripts/licenseTexts/${license}.txt`, 'utf8')
}

function readNotice(packageDirectory: string): Notice {
    const { name, license } = readJson(path.join(packageDirectory, 'package.json')) as Notice
    const texts = readdirSync(packageDirectory)
        .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
        .map((fileName) => readFileSync(path.join(packageDirectory, fileName), 'utf8'))
    return { name, license, text: texts.join('\n\n') || readStandardText(license) }
}

function listPackageDirectories(): Set<string> {
    const sources = readExportedBundles().flatMap((bundle) => bundle.sources)
    return new Set(
        sources.flatMap(
            (source) => /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
        ),
    )
}

/** Removes hard line wraps, so that a paragraph fits any screen. */
function splitParagraphs(text: string): string[] {
    return text
        .trim()
        .split(/\n[ \t\r]*\n/)
        .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
        .filter((paragraph) => paragraph !== '')
}

// The icon package's own license covers its code, not the artwork in its font.
const ICON_FONT_NOTICE = {
    name: 'Material Design Icons by Pictogrammers',
    license: 'Apache-2.0',
    text: readStandardText('Apache-2.0'),
}

const notices = [...[...listPackageDirectories()].map(readNotice), ICON_FONT_NOTICE]
const noticeByName = new Map(notices.map((notice) => [notice.name, notice]))
const sortedNotices = [...noticeByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
)

// Most licenses share their paragraphs, so each paragraph is stored once.
const paragraphs = [...new Set(sortedNotices.flatMap(({ text }) => splitParagraphs(text)))]
const packages = sortedNotices.map(({ name, license, text }) => ({
    name,
    license,
    paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
}))

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ paragraphs, packages })}\n`)
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`)
