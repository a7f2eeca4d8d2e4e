import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { ListRow } from '../../components/ListRow'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { hasLocation } from '../../domain/entry'
import type { TimeEntry } from '../../domain/types'
import { formatCoordinates } from '../../formats/coordinates'
import { useRunAction } from '../../store/useRunAction'
import { SPACING } from '../../theme/tokens'

const ICON_SIZE = 24

interface LocationRowProps {
    entry: TimeEntry
    end: 'in' | 'out'
}

function LocationRow({ entry, end }: Readonly<LocationRowProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const runAction = useRunAction()
    const title = t(`entryForm.location.${end}`)
    const icon = end === 'in' ? 'login' : 'logout'
    const status = end === 'in' ? entry.locationStatus : entry.outLocationStatus
    const latitude = entry[`${end}Lat`]
    const longitude = entry[`${end}Lng`]
    const accuracyM = entry[`${end}AccuracyM`]

    if (latitude === null || longitude === null) {
        // A typed time has status `off` whatever the setting was.
        const isTypedTime = status === 'off' && (entry.source === 'manual' || entry.isTimeEdited)
        const description = isTypedTime
            ? t('entryForm.location.notRequested')
            : t(`entryForm.location.status.${status}`)
        return <ListRow icon={icon} title={title} description={description} />
    }

    const accuracy =
        accuracyM === null
            ? t('entryForm.location.unknownAccuracy')
            : t('entryForm.location.accuracy', {
                  meters: formatter.formatNumber(Math.ceil(accuracyM)),
              })
    const position = { latitude, longitude, label: title }
    return (
        <View>
            <ListRow
                icon={icon}
                title={title}
                description={`${t('entryForm.location.status.captured')} · ${accuracy}\n${formatCoordinates(latitude, longitude)}`}
            />
            <Button
                variant="text"
                icon="map-marker-outline"
                label={t('entryForm.location.openInMaps')}
                accessibilityLabel={`${t('entryForm.location.openInMaps')}: ${title}`}
                style={styles.mapButton}
                onPress={() =>
                    void runAction(
                        ({ services }) => services.links.openMap(position),
                        t('entryForm.location.openFailed'),
                    )
                }
            />
        </View>
    )
}

export function LocationSection({ entry }: Readonly<{ entry: TimeEntry }>): ReactNode {
    const { t } = useLocalization()
    return (
        <>
            <Section>
                <LocationRow entry={entry} end="in" />
                {entry.endAt !== null && <LocationRow entry={entry} end="out" />}
            </Section>
            {entry.isTimeEdited && hasLocation(entry) && (
                <Caption>{t('entryForm.location.editedHint')}</Caption>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    // Aligns the button's content with the row's text.
    mapButton: {
        alignSelf: 'flex-start',
        marginTop: -SPACING.md,
        marginLeft: SPACING.lg + ICON_SIZE,
    },
})
