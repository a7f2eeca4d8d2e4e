import type { ReactNode } from 'react'
import { loadAutomationToken, setAutomationEnabled } from '../../actions/automationLinks'
import { QueryView } from '../../components/QueryView'
import { Screen } from '../../components/Screen'
import { Caption, Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { useLocalization } from '../../context/localization'
import { useQuery } from '../../store/useQuery'
import { useRunAction } from '../../store/useRunAction'
import { LinkList } from './LinkList'

export function AutomationScreen(): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const query = useQuery(loadAutomationToken)

    return (
        <Screen title={t('automation.title')} navigation="back">
            <QueryView query={query}>
                {(token) => (
                    <>
                        <Section>
                            <SwitchRow
                                icon="nfc"
                                title={t('automation.enable')}
                                description={t('automation.enableHint')}
                                isOn={token !== null}
                                onChange={(isOn) =>
                                    void runAction((context) => setAutomationEnabled(context, isOn))
                                }
                            />
                        </Section>
                        <Caption>{t('automation.explanation')}</Caption>
                        {token !== null && <LinkList token={token} />}
                    </>
                )}
            </QueryView>
        </Screen>
    )
}
