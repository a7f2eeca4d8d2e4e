import { Directory, File } from 'expo-file-system'
import { Platform } from 'react-native'
import { createExpoFiles } from './files'

jest.mock('expo-file-system', () => ({
    Directory: jest.fn(),
    File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
    Paths: { cache: 'file:///cache/' },
}))

function mockCache({ exists = true, fileSize = 3 } = {}) {
    const directory = { exists, create: jest.fn(), delete: jest.fn() }
    const file = { uri: 'file:///cache/exports/hours.xlsx', size: fileSize, write: jest.fn() }
    Directory.mockImplementation(() => directory)
    File.mockImplementation(() => file)
    return { directory, file }
}

function mockPickedFile(fields = {}) {
    const file = {
        name: 'hours.csv',
        extension: '.csv',
        size: 3,
        bytes: jest.fn().mockResolvedValue(Uint8Array.of(1, 2, 3)),
        delete: jest.fn(),
        ...fields,
    }
    File.pickFileAsync.mockResolvedValue({ canceled: false, result: file })
    return file
}

afterEach(() => {
    jest.restoreAllMocks()
    jest.clearAllMocks()
})

describe('writeCacheFile', () => {
    it('writes into the exports subdirectory of the cache', async () => {
        const { directory, file } = mockCache()

        const uri = await createExpoFiles().writeCacheFile('hours.xlsx', Uint8Array.of(1, 2, 3))

        expect(Directory).toHaveBeenCalledWith('file:///cache/', 'exports')
        expect(directory.create).toHaveBeenCalledWith({ idempotent: true })
        expect(File).toHaveBeenCalledWith(directory, 'hours.xlsx')
        expect(file.write).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3))
        expect(uri).toBe('file:///cache/exports/hours.xlsx')
    })

    it('reports a short write as a full disk', async () => {
        mockCache({ fileSize: 2 })

        const write = createExpoFiles().writeCacheFile('hours.xlsx', Uint8Array.of(1, 2, 3))

        await expect(write).rejects.toThrow('ENOSPC (No space left on device): wrote 2 of 3 bytes')
    })
})

describe('clearCache', () => {
    it.each([
        [true, 1],
        [false, 0],
    ])('with exists %s deletes the subdirectory %i times', async (exists, deleteCount) => {
        const { directory } = mockCache({ exists })

        await createExpoFiles().clearCache()

        expect(directory.delete).toHaveBeenCalledTimes(deleteCount)
    })
})

describe('pickFile', () => {
    it('offers every file type and returns the size without reading', async () => {
        const file = mockPickedFile()

        const pickedFile = await createExpoFiles().pickFile()

        expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] })
        expect(pickedFile).toMatchObject({ name: 'hours.csv', byteCount: 3 })
        expect(file.bytes).not.toHaveBeenCalled()
    })

    it('reads the bytes of the picked file', async () => {
        mockPickedFile()

        const pickedFile = await createExpoFiles().pickFile()

        expect(await pickedFile.readBytes()).toEqual(Uint8Array.of(1, 2, 3))
    })

    it('returns null when the user cancels', async () => {
        File.pickFileAsync.mockResolvedValue({ canceled: true, result: null })

        expect(await createExpoFiles().pickFile()).toBeNull()
    })

    it.each([
        ['ios', 1],
        ['android', 0],
    ])('on %s deletes the released file %i times', async (platform, deleteCount) => {
        jest.replaceProperty(Platform, 'OS', platform)
        const file = mockPickedFile()
        const pickedFile = await createExpoFiles().pickFile()

        pickedFile.release()

        expect(file.delete).toHaveBeenCalledTimes(deleteCount)
    })

    it.each([
        ['primary:hours.csv', '.csv', 'hours.csv'],
        ['msf:42', '', null],
    ])('derives the name from the Android document id %s', async (name, extension, expected) => {
        jest.replaceProperty(Platform, 'OS', 'android')
        mockPickedFile({ name, extension })

        const pickedFile = await createExpoFiles().pickFile()

        expect(pickedFile.name).toBe(expected)
    })
})
