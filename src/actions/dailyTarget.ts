import { getLocalDate } from '../domain/localDate'
import { getTargetMinutes } from '../domain/target'
import type { DailyTarget, LocalDate } from '../domain/types'
import type { ActionContext } from './context'

/** Sorted by ascending `effectiveDate`. */
export function loadDailyTargets({ repository }: ActionContext): Promise<DailyTarget[]> {
    return repository.dailyTargets.list()
}

interface DailyTargetInput {
    target: DailyTarget
    /** The effective date of the target that is being edited, or null for a new one. */
    replacedDate: LocalDate | null
}

/** Also replaces a target with the same effective date. */
export function saveDailyTarget(
    { repository }: ActionContext,
    { target, replacedDate }: DailyTargetInput,
): Promise<void> {
    return repository.runTransaction(async ({ dailyTargets }) => {
        if (replacedDate !== null) await dailyTargets.delete(replacedDate)
        await dailyTargets.delete(target.effectiveDate)
        await dailyTargets.insert([target])
    })
}

export function deleteDailyTarget(
    { repository }: ActionContext,
    effectiveDate: LocalDate,
): Promise<void> {
    return repository.runTransaction(({ dailyTargets }) => dailyTargets.delete(effectiveDate))
}

/** Ends the target from today on and drops planned ones. Earlier days keep theirs. */
export function turnOffDailyTarget({ repository, services }: ActionContext): Promise<void> {
    const today = getLocalDate(services.getNowMs())
    return repository.runTransaction(async ({ dailyTargets }) => {
        for (const { effectiveDate } of await dailyTargets.list()) {
            if (effectiveDate >= today) await dailyTargets.delete(effectiveDate)
        }
        if (getTargetMinutes(await dailyTargets.list(), today) !== null) {
            await dailyTargets.insert([{ effectiveDate: today, targetMinutes: 0 }])
        }
    })
}
