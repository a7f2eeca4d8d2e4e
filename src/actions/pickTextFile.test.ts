import { createTestContext } from '../../test/context'
import { pickTextFile } from './pickTextFile'

async function createContextPicking(file) {
    const context = await createTestContext()
    context.services.files.fileToPick = { name: 'hours.csv', ...file }
    return context
}

it('returns the text and name of a UTF-8 file without its byte order mark', async () => {
    const context = await createContextPicking({ content: '\uFEFFCafé 会议' })

    const result = await pickTextFile(context)

    expect(result).toEqual({ status: 'picked', fileName: 'hours.csv', text: 'Café 会议' })
})

it('reports a canceled picker', async () => {
    expect(await pickTextFile(await createTestContext())).toEqual({ status: 'canceled' })
})

it('refuses a file over 100 MB before reading it', async () => {
    const context = await createContextPicking({ content: 'a', byteCount: 100_000_001 })

    const result = await pickTextFile(context)

    expect(result).toEqual({ status: 'tooLarge' })
    expect(context.services.files.readCount).toBe(0)
})

it('accepts a file of exactly 100 MB', async () => {
    const context = await createContextPicking({ content: 'a', byteCount: 100_000_000 })

    expect((await pickTextFile(context)).status).toBe('picked')
})

it('refuses a file over 100 MB whose size was unknown', async () => {
    const context = await createContextPicking({
        content: new Uint8Array(100_000_001),
        byteCount: 0,
    })

    expect(await pickTextFile(context)).toEqual({ status: 'tooLarge' })
})

it.each([
    ['Windows-1252', Buffer.from('Café,1', 'latin1')],
    ['Windows-1252 that ends in an accent', Buffer.from('Café', 'latin1')],
    ['UTF-16 with a byte order mark', Buffer.from('\uFEFFWork', 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from('Work', 'utf16le')],
])('refuses %s', async (_encoding, content) => {
    const context = await createContextPicking({ content })

    expect(await pickTextFile(context)).toEqual({ status: 'notUtf8' })
})

it('drops an incomplete last character if truncation is allowed', async () => {
    const context = await createContextPicking({ content: Buffer.from('Café').subarray(0, 4) })

    const result = await pickTextFile(context, { allowsTruncation: true })

    expect(result).toMatchObject({ status: 'picked', text: 'Caf' })
})

it.each([1, 100_000_001])('releases a picked file of %i bytes', async (byteCount) => {
    const context = await createContextPicking({ content: 'a', byteCount })

    await pickTextFile(context)

    expect(context.services.files.unreleasedFileCount).toBe(0)
})
