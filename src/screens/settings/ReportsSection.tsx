import { useState, type ReactNode } from 'react'
import { updateSettings } from '../../actions/settings'
import { DatePicker } from '../../components/DatePicker'
import { LinkRow } from '../../components/LinkRow'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { ROUNDING_OPTIONS } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'
import { SettingChoiceRow } from './SettingChoiceRow'

function BiweeklyAnchorRow(): ReactNode {
    const { t, formatter } = useLocalization()
    const anchor = useAppStore((state) => state.settings.biweeklyAnchor)
    const runAction = useRunAction()
    const [isPicking, setIsPicking] = useState(false)

    return (
        <>
            <ListRow
                icon="calendar-range-outline"
                title={t('settings.biweeklyAnchor')}
                description={formatter.formatDate(anchor, 'weekdayDate')}
                onPress={() => {
                    setIsPicking(true)
                }}
            />
            {isPicking && (
                <DatePicker
                    title={t('settings.biweeklyAnchor')}
                    date={anchor}
                    onDismiss={() => {
                        setIsPicking(false)
                    }}
                    onPick={(biweeklyAnchor) => {
                        setIsPicking(false)
                        void runAction((context) => updateSettings(context, { biweeklyAnchor }))
                    }}
                />
            )}
        </>
    )
}

export function ReportsSection(): ReactNode {
    const { t, formatter } = useLocalization()
    return (
        <Section title={t('settings.sections.reports')}>
            <SettingChoiceRow
                name="weekStart"
                icon="calendar-week-outline"
                title={t('settings.weekStart')}
                choices={[
                    { value: 'mon', label: formatter.formatWeekday(1, 'long') },
                    { value: 'sun', label: formatter.formatWeekday(0, 'long') },
                ]}
            />
            <BiweeklyAnchorRow />
            <SettingChoiceRow
                name="roundingMin"
                icon="timer-sand"
                title={t('settings.rounding.title')}
                message={t('settings.rounding.message')}
                choices={ROUNDING_OPTIONS.map((minutes) => ({
                    value: minutes,
                    label:
                        minutes === 0
                            ? t('settings.rounding.none')
                            : t('settings.rounding.nearest', { minutes }),
                }))}
            />
            <LinkRow
                href="/export-settings"
                icon="file-table-outline"
                title={t('exportSettings.title')}
                description={t('settings.exportSettings')}
            />
        </Section>
    )
}
