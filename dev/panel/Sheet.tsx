import type { ReactElement, ReactNode } from 'react'

interface SheetProps {
    title: string
    onClose: () => void
    children: ReactNode
}

export function Sheet({ title, onClose, children }: Readonly<SheetProps>): ReactElement {
    return (
        <dialog
            className="dev-sheet"
            aria-label={title}
            ref={(dialog) => dialog?.showModal()}
            onClose={onClose}
        >
            <header>
                <h2>{title}</h2>
                <button onClick={onClose}>Close</button>
            </header>
            {children}
        </dialog>
    )
}
