import type { CSSProperties, ReactNode } from 'react'
import { BUTTONS_BY_CATEGORY } from '../../../src/domain/notification'
import type { FakeNotification } from '../../../test/fakes/scheduler'
import { swipeNotification, tapNotification, useNotificationStore } from './scheduler'

const styles = {
    tray: {
        flex: 'none',
        maxHeight: '30vh',
        overflowY: 'auto',
        padding: 4,
        background: '#202124',
        font: '13px system-ui, sans-serif',
    },
    notification: {
        display: 'flex',
        alignItems: 'center',
        margin: 4,
        borderRadius: 16,
        background: '#3C4043',
    },
    button: {
        minHeight: 48,
        padding: '4px 10px',
        border: 0,
        background: 'none',
        color: '#AECBFA',
        font: 'inherit',
        cursor: 'pointer',
    },
    content: { flex: 1, color: '#FFFFFF', textAlign: 'left' },
} satisfies Record<string, CSSProperties>

function TrayNotification({
    notification,
}: Readonly<{ notification: FakeNotification }>): ReactNode {
    const { id, title, body, category, channel } = notification
    const labels = useNotificationStore((state) => state.labels)
    return (
        <div role="group" aria-label={title} style={styles.notification}>
            <button
                style={{ ...styles.button, ...styles.content }}
                onClick={() => {
                    tapNotification(id)
                }}
            >
                <strong>{channel === 'alarm' ? `Alarm · ${title}` : title}</strong>
                <br />
                {body}
            </button>
            {BUTTONS_BY_CATEGORY[category].map((button) => (
                <button
                    key={button}
                    style={styles.button}
                    onClick={() => {
                        tapNotification(id, button)
                    }}
                >
                    {labels?.buttons[button]}
                </button>
            ))}
            {channel !== 'status' && (
                <button
                    aria-label="Swipe away"
                    style={styles.button}
                    onClick={() => {
                        swipeNotification(id)
                    }}
                >
                    ×
                </button>
            )}
        </div>
    )
}

/** The phone's notification shade. It takes space above the app, so it covers none of it. */
export function NotificationTray(): ReactNode {
    const notifications = useNotificationStore((state) => state.presented)
    if (notifications.length === 0) return null
    return (
        <section aria-label="Notification tray" style={styles.tray}>
            {notifications.map((notification) => (
                <TrayNotification key={notification.id} notification={notification} />
            ))}
        </section>
    )
}
