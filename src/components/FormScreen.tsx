import { router, usePreventRemove } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react'
import { useLocalization } from '../context/localization'
import { usePostponeReload } from '../store/usePostponeReload'
import { Button } from './Button'
import { ConfirmDialog } from './ConfirmDialog'
import { Screen, type ScreenProps } from './Screen'

interface FormScreenProps extends Pick<
    ScreenProps,
    'title' | 'navigation' | 'actions' | 'children'
> {
    /** While true, leaving asks first. */
    isDirty: boolean
    isSaveDisabled?: boolean
    saveLabel?: string
    /** Resolves to true when the form is saved; the screen then closes. It must not reject. */
    onSave: () => Promise<boolean>
    /** Closes the screen without asking, for example after its subject was deleted. */
    isFinished?: boolean
}

/** A stacked screen with a Save button and a guard against losing input. */
export function FormScreen({
    isDirty,
    isSaveDisabled,
    saveLabel,
    onSave,
    isFinished = false,
    navigation = 'close',
    children,
    ...screenProps
}: Readonly<FormScreenProps>): ReactNode {
    const { t } = useLocalization()
    const [status, setStatus] = useState<'editing' | 'saving' | 'saved' | 'discarded'>('editing')
    const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null)
    // A second tap can arrive before the render that disables the button.
    const isSavingRef = useRef(false)
    const shouldClose = isFinished || status === 'saved'
    const isGuarded = isDirty && !shouldClose && status !== 'discarded'

    usePostponeReload(isGuarded)
    const disablePrevention = usePreventRemove(isGuarded, setBlockedNavigation)
    const closeScreen = useEffectEvent(() => {
        disablePrevention()
        router.back()
    })
    useEffect(() => {
        if (shouldClose) closeScreen()
    }, [shouldClose])

    async function saveForm(): Promise<void> {
        if (isSavingRef.current) return
        isSavingRef.current = true
        setStatus('saving')
        const isSaved = await onSave()
        isSavingRef.current = isSaved
        setStatus(isSaved ? 'saved' : 'editing')
    }

    return (
        <Screen
            {...screenProps}
            navigation={navigation}
            footer={
                <Button
                    isLarge
                    label={saveLabel ?? t('common.save')}
                    isDisabled={isSaveDisabled}
                    isBusy={status === 'saving'}
                    onPress={() => void saveForm()}
                />
            }
        >
            {children}
            {blockedNavigation && (
                <ConfirmDialog
                    isDestructive
                    title={t('common.discard.title')}
                    message={t('common.discard.message')}
                    confirmLabel={t('common.discard.confirm')}
                    cancelLabel={t('common.discard.cancel')}
                    onDismiss={() => {
                        setBlockedNavigation(null)
                    }}
                    onConfirm={() => {
                        setStatus('discarded')
                        setBlockedNavigation(null)
                        blockedNavigation.repeat()
                    }}
                />
            )}
        </Screen>
    )
}
