import { useState, type ReactNode } from 'react'
import { pickUnusedColor } from '../../domain/activity'
import { useAppStore } from '../../store/appStore'
import { ActivityForm } from './ActivityForm'

export function NewActivityScreen(): ReactNode {
    const activities = useAppStore((state) => state.activities)
    const [color] = useState(() => pickUnusedColor(activities))
    return <ActivityForm initialInput={{ id: null, name: '', color, isIncludedInTarget: true }} />
}
