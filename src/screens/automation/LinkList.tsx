import { useState, type ReactNode } from 'react'
import { Icon } from 'react-native-paper'
import { resetAutomationToken } from '../../actions/automationLinks'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { ListRow } from '../../components/ListRow'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { buildAutomationLink, LINK_COMMANDS, type LinkCommand } from '../../formats/automationLink'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'
import { useAppTheme } from '../../theme/theme'

const ICONS = { clockIn: 'login', clockOut: 'logout', toggle: 'swap-horizontal' } as const

export function LinkList({ token }: Readonly<{ token: string }>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const showToast = useAppStore((state) => state.showToast)
    const runAction = useRunAction()
    const [isConfirmingReset, setIsConfirmingReset] = useState(false)

    async function copyLink(command: LinkCommand): Promise<void> {
        const link = buildAutomationLink(command, token)
        const { isSuccess } = await runAction(
            ({ services }) => services.clipboard.copyText(link),
            t('automation.copyFailed'),
        )
        if (isSuccess) showToast({ message: t('automation.copied') })
    }

    async function resetLinks(): Promise<void> {
        setIsConfirmingReset(false)
        const { isSuccess } = await runAction(resetAutomationToken)
        if (isSuccess) showToast({ message: t('automation.reset.done') })
    }

    return (
        <>
            <Section title={t('automation.links')}>
                {LINK_COMMANDS.map((command) => (
                    <ListRow
                        key={command}
                        icon={ICONS[command]}
                        title={t(`automation.commands.${command}`)}
                        description={t(`automation.commandHints.${command}`)}
                        trailing={<Icon source="content-copy" size={22} color={colors.primary} />}
                        onPress={() => void copyLink(command)}
                    />
                ))}
            </Section>
            <Caption>{t('automation.tokenWarning')}</Caption>
            <Section>
                <ListRow
                    isDestructive
                    icon="lock-reset"
                    title={t('automation.reset.action')}
                    onPress={() => {
                        setIsConfirmingReset(true)
                    }}
                />
            </Section>
            {isConfirmingReset && (
                <ConfirmDialog
                    isDestructive
                    title={t('automation.reset.title')}
                    message={t('automation.reset.message')}
                    confirmLabel={t('automation.reset.confirm')}
                    onConfirm={() => void resetLinks()}
                    onDismiss={() => {
                        setIsConfirmingReset(false)
                    }}
                />
            )}
        </>
    )
}
