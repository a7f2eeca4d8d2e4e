import type { ReactNode } from 'react'
import { ReminderForm } from './ReminderForm'

export function NewReminderScreen(): ReactNode {
    return <ReminderForm reminder={null} />
}
