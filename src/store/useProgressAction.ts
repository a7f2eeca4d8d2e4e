import { useRef, useState } from 'react'
import type { ActionContext, ProgressListener } from '../actions/context'
import { useRunAction, type ActionOutcome } from './useRunAction'

interface RunningAction {
    title: string
    /** From 0 to 1. Null until the action reports one. */
    progress: number | null
}

export type RunProgressAction = <Result>(
    title: string,
    action: (context: ActionContext, onProgress: ProgressListener) => Promise<Result>,
    failureMessage?: string,
) => Promise<ActionOutcome<Result>>

/**
 * `useRunAction` for long work. `progressDialogProps` holds the props of a `ProgressDialog` meanwhile.
 * A call made while another one runs is ignored.
 */
export function useProgressAction(): {
    progressDialogProps: RunningAction | null
    runProgressAction: RunProgressAction
} {
    const runAction = useRunAction()
    const [progressDialogProps, setRunningAction] = useState<RunningAction | null>(null)
    // A second tap can arrive before the render that shows the dialog.
    const isRunningRef = useRef(false)

    const runProgressAction: RunProgressAction = async (title, action, failureMessage) => {
        if (isRunningRef.current) return { isSuccess: false }
        const setProgress = (progress: number | null): void => {
            setRunningAction({ title, progress })
        }
        isRunningRef.current = true
        setProgress(null)
        const outcome = await runAction((context) => action(context, setProgress), failureMessage)
        isRunningRef.current = false
        setRunningAction(null)
        return outcome
    }

    return { progressDialogProps, runProgressAction }
}
