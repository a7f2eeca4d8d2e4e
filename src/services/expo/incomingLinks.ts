import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking'
import type { IncomingLinks } from '../incomingLinks'

export function createExpoIncomingLinks(): IncomingLinks {
    return {
        subscribe(listener) {
            function handleUrl(url: string): void {
                // The native side keeps the last link, and a reload would deliver it again.
                clearInitialURL()
                listener(url)
            }
            const subscription = addEventListener('url', ({ url }) => {
                handleUrl(url)
            })
            const launchUrl = getLinkingURL()
            if (launchUrl !== null) handleUrl(launchUrl)
            return () => {
                subscription.remove()
            }
        },
    }
}
