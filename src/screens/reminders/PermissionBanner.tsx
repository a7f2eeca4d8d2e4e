import type { ReactNode } from 'react'
import {
    loadSchedulerPermissions,
    requestExactAlarmPermission,
    requestNotificationPermission,
} from '../../actions/notificationPermission'
import { Notice } from '../../components/Notice'
import { useLocalization } from '../../context/localization'
import { useQuery } from '../../store/useQuery'
import { usePermissionRequest } from './usePermissionRequest'

interface PermissionBannerProps {
    /** Whether anything is turned on that needs a prompt's answer. A denial is always shown. */
    needsNotifications: boolean
    needsExactAlarms: boolean
}

export function PermissionBanner({
    needsNotifications,
    needsExactAlarms,
}: Readonly<PermissionBannerProps>): ReactNode {
    const { t } = useLocalization()
    const permissions = useQuery(loadSchedulerPermissions).data
    const requestPermission = usePermissionRequest()

    if (permissions?.notifications === 'denied') {
        return (
            <Notice
                icon="bell-off-outline"
                message={t('reminders.permission.denied')}
                action={{
                    label: t('common.openSettings'),
                    onPress: () =>
                        void requestPermission(({ services }) =>
                            services.links.openSystemSettings(),
                        ),
                }}
            />
        )
    }
    if (permissions?.notifications === 'undetermined' && needsNotifications) {
        return (
            <Notice
                icon="bell-outline"
                message={t('reminders.permission.undetermined')}
                action={{
                    label: t('reminders.permission.allow'),
                    onPress: () => void requestPermission(requestNotificationPermission),
                }}
            />
        )
    }
    if (permissions?.isExactAlarmGranted === false && needsExactAlarms) {
        return (
            <Notice
                icon="alarm-off"
                message={t('reminders.permission.inexact')}
                action={{
                    label: t('reminders.permission.allowExact'),
                    onPress: () => void requestPermission(requestExactAlarmPermission),
                }}
            />
        )
    }
    return null
}
