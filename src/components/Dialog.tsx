import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Modal, Portal, Text } from 'react-native-paper'
import { useLocalization } from '../context/localization'
import { useAppTheme } from '../theme/theme'
import { RADIUS, SPACING } from '../theme/tokens'
import { Button, type ButtonProps } from './Button'
import { ContainerColorContext } from './containerColor'

interface DialogProps {
    title: string
    message?: string
    /** Text buttons, the dismissing one first. */
    actions?: readonly ButtonProps[]
    /** Without it, neither the backdrop nor Android's Back closes the dialog. */
    onDismiss?: () => void
    /** False for `ListRow` children, which bring their own padding. */
    isPadded?: boolean
    children?: ReactNode
}

/** Open while it is mounted. Its content renders outside the screen: call `useQuery` in the parent. */
export function Dialog({
    title,
    message,
    actions = [],
    onDismiss,
    isPadded = true,
    children,
}: Readonly<DialogProps>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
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
                            style={[
                                styles.dialog,
                                { backgroundColor: colors.surfaceContainerHigh },
                            ]}
                        >
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                tabIndex={0}
                                contentContainerStyle={styles.body}
                            >
                                <Text role="heading" variant="titleLarge" style={styles.padded}>
                                    {title}
                                </Text>
                                {message !== undefined && (
                                    <Text
                                        variant="bodyMedium"
                                        style={[styles.padded, { color: colors.onSurfaceVariant }]}
                                    >
                                        {message}
                                    </Text>
                                )}
                                {children !== undefined && (
                                    <View
                                        style={
                                            isPadded ? [styles.padded, styles.fields] : styles.rows
                                        }
                                    >
                                        <ContainerColorContext value={colors.surfaceContainerHigh}>
                                            {children}
                                        </ContainerColorContext>
                                    </View>
                                )}
                            </ScrollView>
                            <View style={styles.actions}>
                                {actions.map((action) => (
                                    <Button key={action.label} variant="text" {...action} />
                                ))}
                            </View>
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
        width: '90%',
        maxWidth: 400,
        maxHeight: '92%',
        borderRadius: RADIUS.dialog,
    },
    dialog: { flexShrink: 1, borderRadius: RADIUS.dialog, overflow: 'hidden' },
    body: { gap: SPACING.md, paddingTop: SPACING.xl },
    padded: { paddingHorizontal: SPACING.xl },
    fields: { gap: SPACING.md },
    rows: { paddingHorizontal: SPACING.sm },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        columnGap: SPACING.xs,
        padding: SPACING.md,
    },
})
