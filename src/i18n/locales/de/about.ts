import type { about as english } from '../en/about'
import type { Translation } from '../translation'

export const about: Translation<typeof english> = {
    title: 'Über die App',
    appName: 'Hourmark',
    version: 'Version {{version}}',
    dataTitle: 'Deine Daten',
    storedTitle: 'Auf diesem Telefon gespeichert',
    storedText:
        'Deine Einträge, Notizen, Tätigkeiten, Stundensätze, Erinnerungen und Einstellungen. Es gibt kein Konto, keinen Server und kein Tracking.',
    locationTitle: 'Standort nur auf Wunsch',
    locationText: 'Er wird beim Ein- und Ausstempeln erfasst, nie dazwischen.',
    sharingTitle: 'Du entscheidest, was du teilst',
    sharingText:
        'Exporte, Notizen und Sicherungen gehen nur dorthin, wohin du sie schickst. Private Notizen stehen nur in Sicherungen.',
    phoneBackupTitle: 'Die Sicherung deines Telefons',
    phoneBackupIos:
        'Ein iCloud- oder Computer-Backup dieses Telefons enthält die Daten von Hourmark.',
    phoneBackupAndroid:
        'Die Cloud-Sicherung von Android enthält Hourmark nicht. Speichere in den Einstellungen eine Sicherung, damit deine Stunden auch ohne dieses Telefon erhalten bleiben.',
    riskNotice:
        'Hourmark eignet sich nicht für jede Art der Zeiterfassung. Du nutzt die App auf eigenes Risiko. Prüfe Stunden und Beträge, bevor du dich darauf verlässt.',
    licenses: 'Open-Source-Lizenzen',
    licensesIntro: 'Hourmark nutzt diese Software. Tippe auf einen Namen, um die Lizenz zu lesen.',
}
