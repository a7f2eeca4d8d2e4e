import type { ReactNode } from 'react'
import { updateClockAlerts } from '../../actions/reminders'
import { ChoiceRow } from '../../components/ChoiceRow'
import type { IconName } from '../../components/iconName'
import { Screen } from '../../components/Screen'
import { Caption, Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { useLocalization } from '../../context/localization'
import type { ClockAlertSettings } from '../../domain/alert'
import { formatAlertMinutes } from '../../i18n/alertMinutes'
import { useAppStore } from '../../store/appStore'
import { PermissionBanner } from './PermissionBanner'
import { useAlertWrite } from './useAlertWrite'

const SHIFT_OPTION_MINUTES = [1, 2, 3, 4, 5, 6, 7, 7.5, 8, 9, 10, 12].map((hours) => hours * 60)
const BREAK_OPTION_MINUTES = [5, 10, 15, 20, 30, 45, 60, 90]

interface DurationRowProps {
    icon: IconName
    title: string
    optionMinutes: readonly number[]
    /** Null is off. */
    minutes: number | null
    onChange: (minutes: number | null) => void
}

function DurationRow({
    icon,
    title,
    optionMinutes,
    minutes,
    onChange,
}: Readonly<DurationRowProps>): ReactNode {
    const localization = useLocalization()

    function formatOption(value: number | null): string {
        return value === null
            ? localization.t('common.off')
            : formatAlertMinutes(localization, value)
    }

    return (
        <ChoiceRow
            icon={icon}
            title={title}
            choices={[null, ...optionMinutes].map((value) => ({
                value,
                label: formatOption(value),
            }))}
            value={minutes}
            fallbackLabel={formatOption(minutes)}
            onChoose={onChange}
        />
    )
}

export function ClockAlertsScreen(): ReactNode {
    const { t } = useLocalization()
    const { isStatusNotificationEnabled, shiftReminderMinutes, breakReminderMinutes } = useAppStore(
        (state) => state.settings,
    )
    const writeAlert = useAlertWrite()
    const hasOneOffReminder = shiftReminderMinutes !== null || breakReminderMinutes !== null

    function saveChanges(changes: Partial<ClockAlertSettings>): void {
        void writeAlert((context) => updateClockAlerts(context, changes), {
            isEnabling: Object.values(changes).some(Boolean),
        })
    }

    return (
        <Screen title={t('reminders.alerts.title')} navigation="back">
            <PermissionBanner
                needsNotifications={isStatusNotificationEnabled || hasOneOffReminder}
                needsExactAlarms={hasOneOffReminder}
            />
            <Section title={t('reminders.alerts.statusSection')}>
                <SwitchRow
                    icon="bell-badge-outline"
                    title={t('reminders.alerts.status')}
                    description={t('reminders.alerts.statusHint')}
                    isOn={isStatusNotificationEnabled}
                    onChange={(isOn) => {
                        saveChanges({ isStatusNotificationEnabled: isOn })
                    }}
                />
            </Section>
            <Section title={t('reminders.alerts.oneOffSection')}>
                <DurationRow
                    icon="timer-outline"
                    title={t('reminders.alerts.shift')}
                    optionMinutes={SHIFT_OPTION_MINUTES}
                    minutes={shiftReminderMinutes}
                    onChange={(minutes) => {
                        saveChanges({ shiftReminderMinutes: minutes })
                    }}
                />
                <DurationRow
                    icon="coffee-outline"
                    title={t('reminders.alerts.break')}
                    optionMinutes={BREAK_OPTION_MINUTES}
                    minutes={breakReminderMinutes}
                    onChange={(minutes) => {
                        saveChanges({ breakReminderMinutes: minutes })
                    }}
                />
            </Section>
            <Caption>{t('reminders.alerts.hint')}</Caption>
        </Screen>
    )
}
