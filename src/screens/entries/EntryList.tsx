import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { BreakLabel } from '../../components/BreakLabel'
import { Button } from '../../components/Button'
import { useLocalization } from '../../context/localization'
import type { TimeEntry } from '../../domain/types'
import { useNow } from '../../store/useNow'
import { useAppTheme } from '../../theme/theme'
import { FAB_CLEARANCE, RADIUS, SPACING } from '../../theme/tokens'
import { ContinuedRow } from './ContinuedRow'
import { DayHeader } from './DayHeader'
import { buildListItems, type ListItem } from './listItems'
import { SwipeableEntryRow } from './SwipeableEntryRow'
import type { EntryPages } from './useEntryPages'
import { hasFilter, hasSearchText } from './useEntryView'

interface EntryListProps {
    pages: EntryPages
    onDelete: (entry: TimeEntry) => void
}

export function EntryList({ pages, onDelete }: Readonly<EntryListProps>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const nowMs = useNow()
    const { view, days, loadOlder, loadNewer } = pages

    function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
        if (item.type === 'header') return <DayHeader day={item.day} nowMs={nowMs} />

        const rowProps = { entry: item.entry, date: item.date, nowMs }
        return (
            <View
                style={[
                    styles.cardRow,
                    item.isFirst && styles.firstRow,
                    item.isLast && styles.lastRow,
                    { backgroundColor: colors.surfaceContainer },
                ]}
            >
                {item.type === 'continued' ? (
                    <ContinuedRow {...rowProps} />
                ) : (
                    <SwipeableEntryRow
                        {...rowProps}
                        isOverlapping={item.isOverlapping}
                        isNoteShown={hasSearchText(view)}
                        onDelete={onDelete}
                    />
                )}
                <BreakLabel breakMs={item.breakMs} />
            </View>
        )
    }

    return (
        <FlashList
            key={view.id}
            testID="entry-list"
            data={buildListItems(days, hasFilter(view), nowMs)}
            renderItem={renderItem}
            // The list holds its first visible key in place. A fixed first key lets a new day appear at the top.
            keyExtractor={(item, index) =>
                index === 0 && view.jumpDate === null ? 'top' : item.key
            }
            getItemType={(item) => item.type}
            onEndReached={loadOlder}
            onEndReachedThreshold={1}
            ListHeaderComponent={
                loadNewer && (
                    <Button
                        variant="text"
                        icon="arrow-up"
                        label={t('entries.showNewer')}
                        onPress={loadNewer}
                    />
                )
            }
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: SPACING.lg, paddingBottom: FAB_CLEARANCE },
    // FlashList tolerates a pixel of error in heights; the overlap keeps that from showing as a seam.
    cardRow: { marginBottom: -1, paddingBottom: 1, overflow: 'hidden' },
    firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    lastRow: {
        paddingBottom: 0,
        marginBottom: SPACING.sm,
        borderBottomLeftRadius: RADIUS.card,
        borderBottomRightRadius: RADIUS.card,
    },
})
