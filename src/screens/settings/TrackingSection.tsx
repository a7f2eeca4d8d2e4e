import type { ReactNode } from 'react'
import { loadDailyTargets } from '../../actions/dailyTarget'
import { setLocationEnabled } from '../../actions/locationSetting'
import { LinkRow } from '../../components/LinkRow'
import { Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { useLocalization } from '../../context/localization'
import { listActiveActivities } from '../../domain/activity'
import { formatMinutes } from '../../domain/duration'
import { getTargetMinutes } from '../../domain/target'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'
import { useRunAction } from '../../store/useRunAction'

function LocationRow(): ReactNode {
    const { t } = useLocalization()
    const isEnabled = useAppStore((state) => state.settings.locationEnabled)
    const showToast = useAppStore((state) => state.showToast)
    const runAction = useRunAction()

    async function changeSetting(isOn: boolean): Promise<void> {
        const { result } = await runAction((context) => setLocationEnabled(context, isOn))
        if (result?.status !== 'denied') return
        showToast({
            message: t('settings.location.denied'),
            action: {
                label: t('common.openSettings'),
                onPress: () =>
                    void runAction(({ services }) => services.links.openSystemSettings()),
            },
        })
    }

    return (
        <SwitchRow
            icon="map-marker-outline"
            title={t('settings.location.title')}
            description={t('settings.location.description')}
            isOn={isEnabled}
            onChange={(isOn) => void changeSetting(isOn)}
        />
    )
}

function TargetRow(): ReactNode {
    const { t } = useLocalization()
    const today = useAppStore((state) => state.today)
    const { data: targets } = useQuery(loadDailyTargets)
    const targetMinutes = getTargetMinutes(targets ?? [], today)
    const description =
        targetMinutes === null
            ? t('common.off')
            : t('target.perDay', { duration: formatMinutes(targetMinutes) })

    // A blank line keeps the row's height while the targets load.
    return (
        <LinkRow
            href="/target"
            icon="bullseye-arrow"
            title={t('target.title')}
            description={targets ? description : ' '}
        />
    )
}

export function TrackingSection(): ReactNode {
    const { t } = useLocalization()
    const activeCount = useAppStore((state) => listActiveActivities(state.activities).length)
    return (
        <Section title={t('settings.sections.tracking')}>
            <LinkRow
                href="/activities"
                icon="shape-outline"
                title={t('activities.title')}
                description={t('settings.activeActivities', { count: activeCount })}
            />
            <TargetRow />
            <LocationRow />
        </Section>
    )
}
