import { Directory, File } from 'expo-file-system'
import { Platform } from 'react-native'
import { createExpoBackupDirectories } from './backupDirectories'

jest.mock('expo-file-system', () => ({
    Directory: Object.assign(jest.fn(), { pickDirectoryAsync: jest.fn() }),
    File: jest.fn(),
}))

const LOCAL_URI = 'content://com.android.externalstorage.documents/tree/primary%3AHours/'
const CLOUD_URI = 'content://org.example.documents/tree/a81f/'
const FILE_URI = `${LOCAL_URI}document/primary%3AHours%2Fbackup.json`

beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android')
})

afterEach(() => {
    jest.restoreAllMocks()
    jest.clearAllMocks()
})

it('is unavailable on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios')

    expect(createExpoBackupDirectories()).toBeNull()
})

describe('pickDirectory', () => {
    it.each([
        [LOCAL_URI, 'primary:Hours', 'Hours'],
        [LOCAL_URI, '1A2B-3C4D:', null],
        [CLOUD_URI, 'a81f', null],
    ])('names %s with document id %s as %s', async (uri, name, expectedName) => {
        Directory.pickDirectoryAsync.mockResolvedValue({ uri, name })

        const directory = await createExpoBackupDirectories().pickDirectory()

        expect(Directory.pickDirectoryAsync).toHaveBeenCalledWith()
        expect(directory).toEqual({ uri, name: expectedName })
    })

    it('returns null when the user cancels', async () => {
        Directory.pickDirectoryAsync.mockRejectedValue(
            Object.assign(new Error('Canceled'), { code: 'ERR_PICKER_CANCELLED' }),
        )

        expect(await createExpoBackupDirectories().pickDirectory()).toBeNull()
    })

    it('rejects on any other error', async () => {
        Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity found'))

        await expect(createExpoBackupDirectories().pickDirectory()).rejects.toThrow('No activity')
    })
})

it('creates a file through its directory', async () => {
    const createFile = jest.fn(() => ({ uri: FILE_URI }))
    Directory.mockImplementation(() => ({ createFile }))

    const uri = await createExpoBackupDirectories().createFile(
        LOCAL_URI,
        'backup.json',
        'application/json',
    )

    expect(Directory).toHaveBeenCalledWith(LOCAL_URI)
    expect(createFile).toHaveBeenCalledWith('backup.json', 'application/json')
    expect(uri).toBe(FILE_URI)
})

it('writes bytes to a file URI', async () => {
    const write = jest.fn()
    File.mockImplementation(() => ({ write }))

    await createExpoBackupDirectories().writeFile(FILE_URI, Uint8Array.of(1, 2))

    expect(File).toHaveBeenCalledWith(FILE_URI)
    expect(write).toHaveBeenCalledWith(Uint8Array.of(1, 2))
})

it.each([
    [true, 1],
    [false, 0],
])('with exists %s deletes a file %i times', async (exists, deleteCount) => {
    const file = { exists, delete: jest.fn() }
    File.mockImplementation(() => file)

    await createExpoBackupDirectories().deleteFile(FILE_URI)

    expect(File).toHaveBeenCalledWith(FILE_URI)
    expect(file.delete).toHaveBeenCalledTimes(deleteCount)
})
