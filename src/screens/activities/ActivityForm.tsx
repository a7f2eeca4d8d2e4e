import { useState, type ReactNode } from 'react'
import { saveActivity, type ActivityInput } from '../../actions/activities'
import { loadDailyTargets } from '../../actions/dailyTarget'
import { FormScreen } from '../../components/FormScreen'
import { Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import { validateActivityName, type ActivityNameError } from '../../domain/activity'
import { MAX_ACTIVITY_NAME_LENGTH } from '../../domain/limits'
import { getTargetMinutes } from '../../domain/target'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'
import { useRunAction } from '../../store/useRunAction'
import { ColorPicker } from './ColorPicker'

interface ActivityFormProps {
    initialInput: ActivityInput
    isFinished?: boolean
    /** Shown below the fields. */
    children?: ReactNode
}

export function ActivityForm({
    initialInput,
    isFinished,
    children,
}: Readonly<ActivityFormProps>): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const showToast = useAppStore((state) => state.showToast)
    const today = useAppStore((state) => state.today)
    const storedActivities = useAppStore((state) => state.activities)
    // The list as it was on opening: the saved name must not show as a duplicate while the screen closes.
    const [activities] = useState(storedActivities)
    const targets = useQuery(loadDailyTargets).data ?? []
    const [changes, setChanges] = useState<Partial<ActivityInput>>({})
    const input = { ...initialInput, ...changes }
    const isNew = input.id === null
    const nameError = validateActivityName(input.name, input.id, activities)

    function describeNameError(error: ActivityNameError): string {
        return t(`activities.nameErrors.${error}`, { maximum: MAX_ACTIVITY_NAME_LENGTH })
    }

    async function saveInput(): Promise<boolean> {
        const { result } = await runAction((context) => saveActivity(context, input))
        if (result?.status === 'invalid') showToast({ message: describeNameError(result.error) })
        return result?.status === 'saved'
    }

    return (
        <FormScreen
            title={t(isNew ? 'activities.newTitle' : 'activities.editTitle')}
            isDirty={
                input.name !== initialInput.name ||
                input.color !== initialInput.color ||
                input.isIncludedInTarget !== initialInput.isIncludedInTarget
            }
            isSaveDisabled={nameError !== null}
            isFinished={isFinished}
            onSave={saveInput}
        >
            <TextField
                label={t('activities.name')}
                placeholder={t('activities.namePlaceholder')}
                value={input.name}
                onChangeText={(name) => {
                    setChanges({ ...changes, name })
                }}
                error={
                    nameError !== null && changes.name !== undefined
                        ? describeNameError(nameError)
                        : undefined
                }
                autoFocus={isNew}
                enterKeyHint="done"
            />
            <ColorPicker
                value={input.color}
                onChange={(color) => {
                    setChanges({ ...changes, color })
                }}
            />
            {getTargetMinutes(targets, today) !== null && (
                <Section>
                    <SwitchRow
                        icon="flag-outline"
                        title={t('activities.countsTowardTarget')}
                        isOn={input.isIncludedInTarget}
                        onChange={(isIncludedInTarget) => {
                            setChanges({ ...changes, isIncludedInTarget })
                        }}
                    />
                </Section>
            )}
            {children}
        </FormScreen>
    )
}
