import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ListRow } from '../../components/ListRow'
import { SectionHeader } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { useAppTheme } from '../../theme/theme'
import { RADIUS, SPACING } from '../../theme/tokens'
import { describeFinding, listFindingItems, type FindingItem, type Findings } from './findings'

interface FindingRowProps {
    item: FindingItem
    isFirstInGroup: boolean
    isLastInGroup: boolean
}

function FindingRow({ item, isFirstInGroup, isLastInGroup }: Readonly<FindingRowProps>): ReactNode {
    const localization = useLocalization()
    const { t, formatter } = localization
    const { colors } = useAppTheme()
    if (item.kind === 'heading') {
        return (
            <View style={styles.heading}>
                <SectionHeader
                    title={t(`csvImport.groups.${item.group}`)}
                    detail={formatter.formatNumber(item.count)}
                />
            </View>
        )
    }
    return (
        <View
            accessible
            style={[
                { backgroundColor: colors.surfaceContainer },
                isFirstInGroup && styles.firstRow,
                isLastInGroup && styles.lastRow,
            ]}
        >
            <ListRow {...describeFinding(localization, item)} />
        </View>
    )
}

/** `header`, then each skipped or changed line. A file can have 100,000, so the list is virtualized. */
export function FindingList({
    header,
    findings,
}: Readonly<{ header: ReactElement; findings: Findings }>): ReactNode {
    const items = listFindingItems(findings)
    return (
        <FlashList
            data={items}
            tabIndex={0}
            ListHeaderComponent={header}
            contentContainerStyle={styles.content}
            getItemType={(item) => item.kind}
            renderItem={({ item, index }) => (
                <FindingRow
                    item={item}
                    isFirstInGroup={items[index - 1]?.kind === 'heading'}
                    isLastInGroup={(items[index + 1]?.kind ?? 'heading') === 'heading'}
                />
            )}
        />
    )
}

const styles = StyleSheet.create({
    content: { padding: SPACING.lg, paddingTop: SPACING.xs },
    heading: { paddingTop: SPACING.md },
    firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
})
