import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { useLocalization } from '../context/localization'
import type { Query } from '../store/useQuery'
import { appendAlpha, useAppTheme } from '../theme/theme'
import { SPACING } from '../theme/tokens'
import { EmptyState } from './EmptyState'

// Most queries finish sooner, and a spinner shown for them would only flicker.
const SPINNER_DELAY_MS = 250

/** Dims an outdated list below the spinner. */
const SCRIM_OPACITY = 0.75

export function LoadingState(): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const [isSpinnerVisible, setIsSpinnerVisible] = useState(false)

    useEffect(() => {
        const timeoutId = setTimeout(() => {
            setIsSpinnerVisible(true)
        }, SPINNER_DELAY_MS)
        return () => {
            clearTimeout(timeoutId)
        }
    }, [])

    return (
        <View
            style={[
                styles.loading,
                isSpinnerVisible && { backgroundColor: appendAlpha(colors.surface, SCRIM_OPACITY) },
            ]}
        >
            {isSpinnerVisible && (
                <ActivityIndicator size="large" aria-label={t('common.loading')} />
            )}
        </View>
    )
}

function ErrorState({ onRetry }: Readonly<{ onRetry: () => void }>): ReactNode {
    const { t } = useLocalization()
    return (
        <EmptyState
            icon="alert-circle-outline"
            title={t('common.loadFailedTitle')}
            message={t('common.loadFailedMessage')}
            action={{ label: t('common.retry'), onPress: onRetry }}
        />
    )
}

/** Shows the loading or error state of `query`, or `children` with its data. */
export function QueryView<Data>({
    query,
    children,
}: Readonly<{ query: Query<Data>; children: (data: Data) => ReactNode }>): ReactNode {
    return (
        <>
            {query.status === 'loading' && <LoadingState />}
            {query.status === 'error' && <ErrorState onRetry={query.retry} />}
            {query.status === 'ready' && children(query.data)}
        </>
    )
}

const styles = StyleSheet.create({
    loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
})
