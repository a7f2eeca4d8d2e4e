import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { shareBackup, writeBackupToCache } from '../../actions/shareBackup'
import { Button } from '../../components/Button'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import type { RunProgressAction } from '../../store/useProgressAction'
import { useRunAction } from '../../store/useRunAction'
import { useAppTheme } from '../../theme/theme'
import { RADIUS, SPACING } from '../../theme/tokens'
import { describeLastBackup } from './backupText'

interface BackupFileCardProps {
    lastBackupAt: number | null
    runProgressAction: RunProgressAction
}

export function BackupFileCard({
    lastBackupAt,
    runProgressAction,
}: Readonly<BackupFileCardProps>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const { colors } = useAppTheme()
    const today = useAppStore((state) => state.today)
    const runAction = useRunAction()
    const [isSharing, setIsSharing] = useState(false)

    async function createAndShareBackup(): Promise<void> {
        const failureMessage = t('backup.createFailed')
        const { result: backup } = await runProgressAction(
            t('backup.creating'),
            writeBackupToCache,
            failureMessage,
        )
        if (!backup) return
        setIsSharing(true)
        await runAction((context) => shareBackup(context, backup), failureMessage)
        setIsSharing(false)
    }

    return (
        <Section isPadded>
            <View style={styles.status}>
                <View style={[styles.badge, { backgroundColor: colors.secondaryContainer }]}>
                    <Icon
                        source={
                            lastBackupAt === null
                                ? 'content-save-alert-outline'
                                : 'content-save-check-outline'
                        }
                        size={28}
                        color={colors.primary}
                    />
                </View>
                <Text variant="titleMedium" style={styles.text}>
                    {describeLastBackup(localization, lastBackupAt, today)}
                </Text>
            </View>
            <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                {t('backup.intro')}
            </Text>
            <Button
                isLarge
                icon="export-variant"
                label={t('backup.create')}
                isBusy={isSharing}
                onPress={() => void createAndShareBackup()}
            />
            <View style={styles.privacy}>
                <Icon source="lock-open-outline" size={20} color={colors.onSurfaceVariant} />
                <Text
                    variant="bodyMedium"
                    style={[styles.text, { color: colors.onSurfaceVariant }]}
                >
                    {t('backup.privacy')}
                </Text>
            </View>
        </Section>
    )
}

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    badge: { padding: SPACING.md, borderRadius: RADIUS.full },
    text: { flex: 1 },
    privacy: { flexDirection: 'row', gap: SPACING.md },
})
