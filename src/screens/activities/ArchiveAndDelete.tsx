import { useState, type ReactNode } from 'react'
import {
    archiveActivity,
    deleteActivity,
    loadActivityUsage,
    restoreActivity,
} from '../../actions/activities'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { ListRow } from '../../components/ListRow'
import { QueryView } from '../../components/QueryView'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import type { Activity } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'
import { useRunAction } from '../../store/useRunAction'

/** These take effect at once and leave the form's unsaved fields as they are. */
export function ArchiveAndDelete({ activity }: Readonly<{ activity: Activity }>): ReactNode {
    const { id, name, archived } = activity
    const { t } = useLocalization()
    const runAction = useRunAction()
    const showToast = useAppStore((state) => state.showToast)
    const query = useQuery(loadActivityUsage)
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)

    async function runArchive(): Promise<void> {
        const { result } = await runAction((context) => archiveActivity(context, id))
        if (!result) return
        showToast({
            message:
                result.status === 'archived'
                    ? t('activities.archived', { name })
                    : t('activities.archiveRunning'),
        })
    }

    async function runRestore(): Promise<void> {
        const { isSuccess } = await runAction((context) => restoreActivity(context, id))
        if (isSuccess) showToast({ message: t('activities.restored', { name }) })
    }

    async function runDelete(): Promise<void> {
        setIsConfirmingDelete(false)
        const { result } = await runAction((context) => deleteActivity(context, id))
        if (!result) return
        showToast({
            message:
                result.status === 'deleted'
                    ? t('activities.deleted', { name })
                    : t('activities.deleteInUse'),
        })
    }

    return (
        <QueryView query={query}>
            {({ lastUseByActivityId, runningActivityId }) => (
                <>
                    <Section>
                        {archived ? (
                            <ListRow
                                icon="archive-arrow-up-outline"
                                title={t('activities.restore')}
                                description={t('activities.restoreHint')}
                                onPress={() => void runRestore()}
                            />
                        ) : (
                            <ListRow
                                icon="archive-outline"
                                title={t('activities.archive')}
                                description={t(
                                    id === runningActivityId
                                        ? 'activities.archiveRunning'
                                        : 'activities.archiveHint',
                                )}
                                onPress={() => void runArchive()}
                            />
                        )}
                        {!lastUseByActivityId.has(id) && (
                            <ListRow
                                isDestructive
                                icon="trash-can-outline"
                                title={t('common.delete')}
                                onPress={() => {
                                    setIsConfirmingDelete(true)
                                }}
                            />
                        )}
                    </Section>
                    {lastUseByActivityId.has(id) && (
                        <Caption>{t('activities.deleteInUse')}</Caption>
                    )}
                    {isConfirmingDelete && (
                        <ConfirmDialog
                            isDestructive
                            title={t('activities.deleteTitle', { name })}
                            message={t('activities.deleteMessage')}
                            confirmLabel={t('common.delete')}
                            onConfirm={() => void runDelete()}
                            onDismiss={() => {
                                setIsConfirmingDelete(false)
                            }}
                        />
                    )}
                </>
            )}
        </QueryView>
    )
}
