import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { loadClockData, type ClockData } from '../../actions/clockData'
import type { IconName } from '../../components/iconName'
import { QueryView } from '../../components/QueryView'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { getClockState, type ClockState } from '../../domain/clockState'
import { buildCountParameters } from '../../i18n/countParameters'
import { useAppStore } from '../../store/appStore'
import { useNow } from '../../store/useNow'
import { useQuery } from '../../store/useQuery'
import { useAppTheme } from '../../theme/theme'
import { SPACING } from '../../theme/tokens'
import { ClockPanel } from './ClockPanel'
import { IdlePromptDialog } from './IdlePromptDialog'
import { SummaryCard } from './SummaryCard'
import { TodayEntries } from './TodayEntries'
import { useOverlongPrompt } from './useOverlongPrompt'
import { WorkPromptDialog } from './WorkPromptDialog'

function Hint({ icon, text }: Readonly<{ icon: IconName; text: string }>): ReactNode {
    const color = useAppTheme().colors.onSurfaceVariant
    return (
        <View style={styles.hint}>
            <Icon source={icon} size={18} color={color} />
            <Text variant="bodyMedium" style={[styles.hintText, { color }]}>
                {text}
            </Text>
        </View>
    )
}

function PromptDialog({ state, nowMs }: Readonly<{ state: ClockState; nowMs: number }>): ReactNode {
    const prompt = useAppStore((store) => store.clockPrompt)
    const setClockPrompt = useAppStore((store) => store.setClockPrompt)
    const openEntry = useAppStore((store) => store.openEntry)
    const closePrompt = (): void => {
        setClockPrompt(null)
    }

    if (prompt === null) return null
    return openEntry ? (
        <WorkPromptDialog prompt={prompt} openEntry={openEntry} onDismiss={closePrompt} />
    ) : (
        <IdlePromptDialog prompt={prompt} state={state} nowMs={nowMs} onDismiss={closePrompt} />
    )
}

function ClockContent({ data }: Readonly<{ data: ClockData }>): ReactNode {
    const { t, formatter } = useLocalization()
    const isLocationEnabled = useAppStore((store) => store.settings.locationEnabled)
    const nowMs = useNow()
    const state = getClockState(data.currentEntry, nowMs)
    const entryCount = data.todayEntries.length

    return (
        <>
            <ClockPanel state={state} workday={data.workday} nowMs={nowMs} />
            <SummaryCard data={data} nowMs={nowMs} />
            {entryCount > 0 ? (
                <View>
                    <SectionHeader
                        title={t('common.today')}
                        detail={t('common.entryCount', buildCountParameters(formatter, entryCount))}
                    />
                    <TodayEntries entries={data.todayEntries} />
                </View>
            ) : (
                <Hint icon="clock-outline" text={t('clock.noEntriesToday')} />
            )}
            {isLocationEnabled && <Hint icon="map-marker-outline" text={t('clock.locationHint')} />}
            <PromptDialog state={state} nowMs={nowMs} />
        </>
    )
}

export function ClockScreen(): ReactNode {
    const { t, formatter } = useLocalization()
    const color = useAppTheme().colors.onSurfaceVariant
    const today = useAppStore((store) => store.today)
    const query = useQuery(loadClockData)
    useOverlongPrompt()

    return (
        <Screen
            title={t('common.tabs.clock')}
            actions={
                <Text
                    variant="bodyMedium"
                    maxFontSizeMultiplier={1.5}
                    style={[styles.date, { color }]}
                >
                    {formatter.formatDate(today, 'weekdayMonthDay')}
                </Text>
            }
        >
            <QueryView query={query}>{(data) => <ClockContent data={data} />}</QueryView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    date: { paddingRight: SPACING.md },
    hint: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingTop: SPACING.sm,
    },
    hintText: { flexShrink: 1 },
})
