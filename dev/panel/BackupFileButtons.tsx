import type { ReactElement } from 'react'
import { create } from 'zustand'
import { downloadFile } from '../fakes/sharing'

const useBackupFileStore = create<{ files: File[] }>(() => ({ files: [] }))

export function showBackupFiles(files: File[]): void {
    useBackupFileStore.setState({ files })
}

/** The files in the simulated backup directory. Each button downloads one. */
export function BackupFileButtons(): ReactElement {
    const files = useBackupFileStore((state) => state.files)
    return (
        <div className="dev-buttons">
            {files.map((file) => (
                <button
                    key={file.name}
                    onClick={() => {
                        downloadFile(file)
                    }}
                >
                    {file.name}
                </button>
            ))}
        </div>
    )
}
