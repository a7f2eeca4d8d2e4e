import { useEffect, useEffectEvent } from 'react'
import { startAutomaticBackup } from '../../actions/automaticBackupTriggers'
import { useLocalization } from '../../context/localization'
import { useActionContext, useAppStore } from '../../store/appStore'

export function useAutomaticBackup(): void {
    const { t } = useLocalization()
    const context = useActionContext()
    const showToast = useAppStore((state) => state.showToast)
    const reportFailure = useEffectEvent(() => {
        showToast({ message: t('backup.automatic.failed') })
    })

    useEffect(
        () =>
            startAutomaticBackup(context, () => {
                reportFailure()
            }),
        [context],
    )
}
