import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { deleteAllData } from '../../actions/deleteAllData'
import { Button } from '../../components/Button'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { ProgressDialog } from '../../components/ProgressDialog'
import { Screen } from '../../components/Screen'
import { Caption, Section } from '../../components/Section'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import { foldForSearch } from '../../domain/text'
import { useAppStore } from '../../store/appStore'
import { useProgressAction } from '../../store/useProgressAction'

export function DeleteDataScreen(): ReactNode {
    const { t } = useLocalization()
    const showToast = useAppStore((state) => state.showToast)
    const { progressDialogProps, runProgressAction } = useProgressAction()
    const [typedText, setTypedText] = useState('')
    const word = t('deletion.confirmationWord')
    // Accents are ignored because the keyboard may not match the app's language.
    const isConfirmed = foldForSearch(typedText.trim()) === foldForSearch(word)

    async function deleteData(): Promise<void> {
        const { result } = await runProgressAction(
            t('deletion.deleting'),
            deleteAllData,
            t('deletion.failed'),
        )
        if (!result) return
        showToast({ message: t(result.isCleanedUp ? 'deletion.done' : 'deletion.cleanupFailed') })
        router.dismissTo('/')
    }

    return (
        <Screen
            title={t('deletion.title')}
            navigation="close"
            footer={
                <>
                    <TextField
                        label={t('deletion.confirmationLabel', { word })}
                        value={typedText}
                        onChangeText={setTypedText}
                        autoCapitalize="characters"
                        autoComplete="off"
                        autoCorrect={false}
                    />
                    <Button
                        isLarge
                        variant="danger"
                        label={t('deletion.confirm')}
                        isDisabled={!isConfirmed}
                        onPress={() => void deleteData()}
                    />
                </>
            }
        >
            <Notice
                tone="error"
                icon="alert-outline"
                message={t('deletion.warning')}
                action={{
                    label: t('deletion.backUpFirst'),
                    onPress: () => {
                        router.navigate('/backup')
                    },
                }}
            />
            <Section title={t('deletion.section')}>
                <ListRow icon="format-list-bulleted" title={t('deletion.items.entries')} />
                <ListRow icon="shape-outline" title={t('deletion.items.activities')} />
                <ListRow icon="bell-outline" title={t('deletion.items.reminders')} />
                <ListRow icon="cog-outline" title={t('deletion.items.settings')} />
            </Section>
            <Caption>{t('deletion.turnsOff')}</Caption>
            {progressDialogProps && <ProgressDialog {...progressDialogProps} />}
        </Screen>
    )
}
