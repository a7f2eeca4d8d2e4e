import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState'
import { useLocalization } from '../../context/localization'
import { FAB_CLEARANCE } from '../../theme/tokens'
import type { EntryPages } from './useEntryPages'
import { hasFilter } from './useEntryView'

/** Says why the list is empty: a filter, a date before the first entry, or no entries at all. */
export function NoEntries({
    pages,
    onShowAll,
}: Readonly<{ pages: EntryPages; onShowAll: () => void }>): ReactNode {
    const { t } = useLocalization()

    function getEmptyState(): EmptyStateProps {
        if (hasFilter(pages.view)) {
            return {
                icon: 'magnify',
                title: t('entries.noResults.title'),
                message: t('entries.noResults.message'),
                action: { label: t('entries.noResults.action'), onPress: onShowAll },
            }
        }
        if (pages.loadNewer) {
            return {
                icon: 'calendar-blank-outline',
                title: t('entries.nothingBefore'),
                action: { label: t('entries.showNewer'), onPress: pages.loadNewer },
            }
        }
        return {
            icon: 'clock-outline',
            title: t('entries.empty.title'),
            message: t('entries.empty.message'),
            action: {
                label: t('common.goToClock'),
                onPress: () => {
                    router.navigate('/')
                },
            },
        }
    }

    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
        >
            <EmptyState {...getEmptyState()} />
        </ScrollView>
    )
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: FAB_CLEARANCE } })
