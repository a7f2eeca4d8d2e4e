import type { ReactNode } from 'react'
import { Image, Platform, StyleSheet, View, type ImageSourcePropType } from 'react-native'
import { Text } from 'react-native-paper'
import { LinkRow } from '../../components/LinkRow'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { useServices } from '../../context/services'
import { useAppTheme } from '../../theme/theme'
import { RADIUS, SPACING } from '../../theme/tokens'

// eslint-disable-next-line @typescript-eslint/no-require-imports -- React Native's way to reference a bundled image.
const APP_ICON = require('../../../assets/images/icon.png') as ImageSourcePropType

export function AboutScreen(): ReactNode {
    const { t } = useLocalization()
    const { appVersion } = useServices()
    const { colors } = useAppTheme()

    return (
        <Screen title={t('about.title')} navigation="back">
            <View style={styles.identity}>
                <Image aria-hidden source={APP_ICON} style={styles.icon} />
                <View style={styles.name}>
                    <Text variant="headlineSmall">{t('about.appName')}</Text>
                    <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                        {t('about.version', { version: appVersion })}
                    </Text>
                </View>
            </View>
            <Section title={t('about.dataTitle')}>
                <ListRow
                    icon="cellphone-lock"
                    title={t('about.storedTitle')}
                    description={t('about.storedText')}
                />
                <ListRow
                    icon="map-marker-outline"
                    title={t('about.locationTitle')}
                    description={t('about.locationText')}
                />
                <ListRow
                    icon="share-variant-outline"
                    title={t('about.sharingTitle')}
                    description={t('about.sharingText')}
                />
                <ListRow
                    icon="cloud-outline"
                    title={t('about.phoneBackupTitle')}
                    description={t(
                        Platform.OS === 'ios' ? 'about.phoneBackupIos' : 'about.phoneBackupAndroid',
                    )}
                />
            </Section>
            <Notice message={t('about.riskNotice')} />
            <Section>
                <LinkRow icon="license" title={t('about.licenses')} href="/licenses" />
            </Section>
        </Screen>
    )
}

const styles = StyleSheet.create({
    identity: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.lg,
        paddingVertical: SPACING.xs,
    },
    icon: { width: 64, height: 64, borderRadius: RADIUS.card },
    name: { flex: 1 },
})
