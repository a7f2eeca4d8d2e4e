import type { ReactNode } from 'react'
import { useLocalization } from '../context/localization'
import { Dialog } from './Dialog'

interface ConfirmDialogProps {
    title: string
    message?: string
    confirmLabel: string
    cancelLabel?: string
    isDestructive?: boolean
    isConfirmDisabled?: boolean
    onConfirm: () => void
    onDismiss: () => void
    children?: ReactNode
}

export function ConfirmDialog({
    confirmLabel,
    cancelLabel,
    isDestructive,
    isConfirmDisabled,
    onConfirm,
    ...dialogProps
}: Readonly<ConfirmDialogProps>): ReactNode {
    const { t } = useLocalization()
    return (
        <Dialog
            {...dialogProps}
            actions={[
                { label: cancelLabel ?? t('common.cancel'), onPress: dialogProps.onDismiss },
                {
                    label: confirmLabel,
                    variant: isDestructive ? 'dangerText' : 'text',
                    isDisabled: isConfirmDisabled,
                    onPress: onConfirm,
                },
            ]}
        />
    )
}
