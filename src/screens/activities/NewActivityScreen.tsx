import { useState, type ReactNode } from 'react'
import { pickLeastUsedColor } from '../../domain/activity'
import { useAppStore } from '../../store/appStore'
import { ActivityForm } from './ActivityForm'

export function NewActivityScreen(): ReactNode {
    const activities = useAppStore((state) => state.activities)
    const [color] = useState(() => pickLeastUsedColor(activities))
    return <ActivityForm initialInput={{ id: null, name: '', color, isIncludedInTarget: true }} />
}
