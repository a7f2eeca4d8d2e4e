import { useState, type ReactElement } from 'react'
import { useLauncherStore } from '../fakes/launcher'

export function LauncherControls({ onLaunch }: Readonly<{ onLaunch: () => void }>): ReactElement {
    const { quickActions, onQuickAction, onLink } = useLauncherStore()
    const [url, setUrl] = useState('')

    return (
        <>
            {quickActions.map((quickAction) => (
                <button
                    key={quickAction.id}
                    onClick={() => {
                        onLaunch()
                        onQuickAction?.(quickAction)
                    }}
                >
                    {quickAction.title}
                </button>
            ))}
            <label>
                Automation link
                <input
                    value={url}
                    onChange={(event) => {
                        setUrl(event.target.value)
                    }}
                />
            </label>
            <button
                onClick={() => {
                    onLaunch()
                    onLink?.(url)
                }}
            >
                Open link
            </button>
        </>
    )
}
