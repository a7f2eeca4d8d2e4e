import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Button } from '../../components/Button'
import { DatePicker } from '../../components/DatePicker'
import { DeleteEntryDialog } from '../../components/DeleteEntryDialog'
import { Fab } from '../../components/Fab'
import { IconButton } from '../../components/IconButton'
import { LoadingState, QueryView } from '../../components/QueryView'
import { Screen } from '../../components/Screen'
import { useLocalization } from '../../context/localization'
import type { TimeEntry } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { SPACING } from '../../theme/tokens'
import { ActivityFilter } from './ActivityFilter'
import { EntryList } from './EntryList'
import { NoEntries } from './NoEntries'
import { SearchField } from './SearchField'
import { useEntryPages } from './useEntryPages'
import { hasFilter, UNFILTERED, useEntryView } from './useEntryView'

export function EntriesScreen(): ReactNode {
    const { t, formatter } = useLocalization()
    const today = useAppStore((state) => state.today)
    const [view, changeView] = useEntryView()
    const query = useEntryPages(view)
    const [isPickingDate, setIsPickingDate] = useState(false)
    const [entryToDelete, setEntryToDelete] = useState<TimeEntry | null>(null)
    const endDate = query.data?.endDate ?? null
    const isListOutdated = query.status === 'ready' && query.data.view.id !== view.id
    const isSearching = view.searchText !== undefined
    const hasNoEntries =
        query.data?.days.length === 0 &&
        !hasFilter(query.data.view) &&
        endDate === null &&
        !isSearching

    function toggleSearch(): void {
        changeView({ searchText: isSearching ? undefined : '' })
    }

    return (
        <Screen
            title={t('common.tabs.entries')}
            isScrollable={false}
            actions={
                !hasNoEntries && (
                    <>
                        <IconButton
                            icon="calendar-search-outline"
                            label={t('entries.jump')}
                            isActive={endDate !== null}
                            onPress={() => {
                                setIsPickingDate(true)
                            }}
                        />
                        <IconButton
                            icon="magnify"
                            label={t('entries.search')}
                            isActive={isSearching}
                            onPress={toggleSearch}
                        />
                    </>
                )
            }
            fab={
                !isSearching && (
                    <Fab
                        label={t('entries.add')}
                        onPress={() => {
                            router.navigate('/entry/new')
                        }}
                    />
                )
            }
        >
            <View style={styles.controls}>
                {view.searchText !== undefined && (
                    <SearchField
                        searchText={view.searchText}
                        onSearch={(searchText) => {
                            changeView({ searchText })
                        }}
                        onClose={toggleSearch}
                    />
                )}
                {!hasNoEntries && (
                    <ActivityFilter
                        selectedIds={view.activityIds}
                        onChange={(activityIds) => {
                            changeView({ activityIds })
                        }}
                    />
                )}
                {endDate !== null && (
                    <View style={styles.jumpBar}>
                        <Text variant="titleSmall" style={styles.jumpDate}>
                            {t('entries.upToDate', { date: formatter.formatDate(endDate, 'date') })}
                        </Text>
                        <Button
                            variant="text"
                            label={t('entries.backToLatest')}
                            onPress={() => {
                                changeView({ jumpDate: null })
                            }}
                        />
                    </View>
                )}
            </View>
            <QueryView query={query}>
                {(pages) =>
                    pages.days.length > 0 ? (
                        <EntryList pages={pages} onDelete={setEntryToDelete} />
                    ) : (
                        <NoEntries
                            pages={pages}
                            onShowAll={() => {
                                changeView(UNFILTERED)
                            }}
                        />
                    )
                }
            </QueryView>
            {isListOutdated && (
                <View style={styles.overlay}>
                    <LoadingState />
                </View>
            )}
            {isPickingDate && (
                <DatePicker
                    title={t('entries.jump')}
                    date={endDate ?? today}
                    maxDate={today}
                    onDismiss={() => {
                        setIsPickingDate(false)
                    }}
                    onPick={(jumpDate) => {
                        setIsPickingDate(false)
                        changeView({ jumpDate })
                    }}
                />
            )}
            {entryToDelete && (
                <DeleteEntryDialog
                    entry={entryToDelete}
                    onDismiss={() => {
                        setEntryToDelete(null)
                    }}
                />
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    controls: { paddingHorizontal: SPACING.lg },
    overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    jumpBar: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    jumpDate: { paddingLeft: SPACING.lg },
})
