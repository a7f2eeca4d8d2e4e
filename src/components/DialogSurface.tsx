import { useEffect, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Modal, Portal, ThemeProvider } from 'react-native-paper'
import { useLocalization } from '../context/localization'
import { useAppStore } from '../store/appStore'
import { useAppTheme } from '../theme/theme'
import { RADIUS, SPACING } from '../theme/tokens'
import { ContainerColorContext } from './containerColor'
import { useAnnouncement } from './useAnnouncement'

interface DialogSurfaceProps {
    /** The accessibility label. */
    title: string
    /** Without it, neither the backdrop nor Android's Back closes the dialog. */
    onDismiss?: () => void
    children: ReactNode
}

/** Open while it is mounted. Its content renders outside the screen: call `useQuery` in the parent. */
export function DialogSurface({
    title,
    onDismiss,
    children,
}: Readonly<DialogSurfaceProps>): ReactNode {
    const { t } = useLocalization()
    const theme = useAppTheme()
    const backgroundColor = theme.colors.surfaceContainerHigh
    // Paper draws the dial and the progress track in `surfaceVariant`, which is nearly this background.
    const dialogTheme = {
        ...theme,
        colors: { ...theme.colors, surfaceVariant: theme.colors.outlineVariant },
    }
    const registerDialog = useAppStore((state) => state.registerDialog)

    useAnnouncement(title)
    useEffect(() => {
        Keyboard.dismiss()
        return registerDialog()
    }, [registerDialog])

    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
                <View style={styles.fill}>
                    <Modal
                        visible
                        dismissable={onDismiss !== undefined}
                        onDismiss={onDismiss}
                        overlayAccessibilityLabel={t('common.closeDialog')}
                        contentContainerStyle={styles.surface}
                    >
                        <View
                            role="dialog"
                            aria-label={title}
                            style={[styles.dialog, { backgroundColor }]}
                        >
                            <ThemeProvider theme={dialogTheme}>
                                <ContainerColorContext value={backgroundColor}>
                                    {children}
                                </ContainerColorContext>
                            </ThemeProvider>
                        </View>
                    </Modal>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    surface: {
        alignSelf: 'center',
        width: '92%',
        maxWidth: 400,
        // On iOS Paper resolves a percentage against the dialog's own content, so the margin sets the limit.
        maxHeight: '100%',
        flexShrink: 1,
        marginVertical: SPACING.md,
        borderRadius: RADIUS.dialog,
    },
    dialog: { flexShrink: 1, borderRadius: RADIUS.dialog, overflow: 'hidden' },
})
