import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { RADIUS } from '../theme/tokens'
import { Dialog } from './Dialog'

interface ProgressDialogProps {
    title: string
    /** From 0 to 1. Without it the bar is indeterminate. */
    progress?: number | null
}

/** Blocks the screen during long work. */
export function ProgressDialog({ title, progress }: Readonly<ProgressDialogProps>): ReactNode {
    return (
        <Dialog title={title}>
            <View style={styles.bar}>
                <ProgressBar
                    aria-label={title}
                    indeterminate={typeof progress !== 'number'}
                    progress={progress ?? 0}
                    style={styles.bar}
                />
            </View>
        </Dialog>
    )
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.full } })
