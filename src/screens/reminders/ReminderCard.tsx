import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { syncDevice } from '../../actions/deviceSync'
import { setReminderEnabled, type ReminderListItem } from '../../actions/reminders'
import type { IconName } from '../../components/iconName'
import { Notice } from '../../components/Notice'
import { Section } from '../../components/Section'
import { Switch } from '../../components/Switch'
import { useLocalization } from '../../context/localization'
import { useRunAction } from '../../store/useRunAction'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'
import { describeNextFire } from './describeNextFire'
import { useAlertWrite } from './useAlertWrite'
import { WeekdayBadges } from './Weekdays'

const SWITCH_CLEARANCE = 64

function Attribute({ icon, label }: Readonly<{ icon: IconName; label: string }>): ReactNode {
    const color = useAppTheme().colors.onSurfaceVariant
    return (
        <View style={styles.attribute}>
            <Icon source={icon} size={16} color={color} />
            <Text variant="bodyMedium" style={{ color }}>
                {label}
            </Text>
        </View>
    )
}

function SchedulingFailureNotice(): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    return (
        <View style={styles.failure}>
            <Notice
                tone="error"
                message={t('reminders.notScheduled')}
                action={{
                    label: t('common.retry'),
                    onPress: () => void runAction(syncDevice, t('reminders.syncFailed')),
                }}
            />
        </View>
    )
}

export function ReminderCard({
    reminder,
    hasSchedulingFailed,
    nowMs,
}: Readonly<ReminderListItem & { nowMs: number }>): ReactNode {
    const localization = useLocalization()
    const { t, formatter } = localization
    const { colors } = useAppTheme()
    const writeAlert = useAlertWrite()

    const { id, label, kind, delivery, weekdays, enabled } = reminder
    const time = formatter.formatTimeOfDay(reminder)
    const kindText = t(`common.${kind}`)
    const deliveryText = t(`reminders.delivery.${delivery}`)
    const nextFireText =
        enabled && !hasSchedulingFailed ? describeNextFire(localization, reminder, nowMs) : ''
    const weekdayNames = weekdays.map((weekday) => formatter.formatWeekday(weekday, 'long'))
    const color = enabled ? colors.onSurface : colors.onSurfaceVariant

    return (
        <Section>
            <TouchableRipple
                role="button"
                aria-label={[time, label, kindText, deliveryText, ...weekdayNames, nextFireText]
                    .filter(Boolean)
                    .join(', ')}
                accessibilityHint={t('reminders.editHint')}
                onPress={() => {
                    router.navigate({ pathname: '/reminder/[id]', params: { id } })
                }}
            >
                <View style={styles.content}>
                    <View style={styles.heading}>
                        <Text
                            variant="displaySmall"
                            maxFontSizeMultiplier={1.3}
                            style={[TABULAR_DIGITS, { color }]}
                        >
                            {time}
                        </Text>
                        {label !== '' && (
                            <Text variant="titleMedium" style={{ color }}>
                                {label}
                            </Text>
                        )}
                    </View>
                    <View style={styles.attributes}>
                        <Attribute
                            icon={kind === 'clockIn' ? 'login' : 'logout'}
                            label={kindText}
                        />
                        <Attribute
                            icon={delivery === 'alarm' ? 'alarm' : 'bell-outline'}
                            label={deliveryText}
                        />
                    </View>
                    <WeekdayBadges weekdays={weekdays} isEnabled={enabled} />
                    {nextFireText !== '' && (
                        <Text variant="labelLarge" style={{ color: colors.primary }}>
                            {nextFireText}
                        </Text>
                    )}
                </View>
            </TouchableRipple>
            {/* A sibling of the button, because screen readers cannot reach a control inside another. */}
            <View style={styles.switch}>
                <Switch
                    label={t('reminders.toggle', { label: label || kindText, time })}
                    isOn={enabled}
                    onChange={(isOn) =>
                        void writeAlert(
                            (context) => setReminderEnabled(context, { id, enabled: isOn }),
                            { isEnabling: isOn },
                        )
                    }
                />
            </View>
            {hasSchedulingFailed && <SchedulingFailureNotice />}
        </Section>
    )
}

const styles = StyleSheet.create({
    content: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    heading: { paddingRight: SWITCH_CLEARANCE },
    attributes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
    attribute: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    switch: { position: 'absolute', top: SPACING.md, right: SPACING.lg },
    failure: { padding: SPACING.sm, paddingTop: 0 },
})
