import type { csvImport as english } from '../en/csvImport'
import type { Translation } from '../translation'

export const csvImport: Translation<typeof english> = {
    title: 'CSV-Import',
    defaultActivityName: 'Importiert',
    intro: {
        title: 'Nimm deine Stunden mit',
        message:
            'Wähle eine CSV-Datei aus einer anderen Zeiterfassung oder Tabelle. Du siehst zuerst eine Vorschau, und deine Einträge bleiben unverändert.',
        sourcesTitle: 'Funktioniert mit',
        trackers: 'Toggl Track und Clockify',
        trackersHint: 'Exportiere den detaillierten Bericht als CSV',
        simpleTimeTracker: 'Simple Time Tracker',
        simpleTimeTrackerHint: 'Exportiere deine Einträge als CSV',
        sheet: 'Deine eigene Tabelle',
        sheetHint:
            'Spalten namens Datum, Beginn und entweder Ende oder Dauer. Tätigkeit, Pause und Notiz sind optional.',
        hourmark: 'Ein Hourmark-Export',
        hourmarkHint: 'Speichere das erste Blatt als CSV',
        timeZoneHint:
            'Uhrzeiten gelten in der Zeitzone dieses Telefons, sofern die Datei keinen UTC-Versatz nennt.',
    },
    chooseFile: 'Datei wählen',
    chooseAnotherFile: 'Andere Datei wählen',
    reading: 'Datei wird gelesen',
    importing: 'Import läuft',
    readFailed: 'Die Datei konnte nicht gelesen werden. Versuche es erneut.',
    importFailed: 'Der Import ist fehlgeschlagen, es wurde nichts hinzugefügt. Versuche es erneut.',
    refusedTitle: 'Diese Datei lässt sich nicht importieren',
    fileErrors: {
        tooLarge:
            'Sie ist größer als {{megabytes}} MB. Exportiere kürzere Zeiträume und importiere die Dateien nacheinander.',
        notUtf8:
            'Sie ist kein UTF-8-Text, Umlaute könnten verfälscht werden. Speichere sie neu als UTF-8.',
        emptyFile: 'Sie ist leer.',
        noHeader:
            'Ihr fehlt eine Zeile mit Spaltennamen wie Datum, Beginn und Ende. Zeile {{line}} lautet „{{value}}“. Ergänze die Namen über dem ersten Eintrag.',
        noStartColumn:
            'Unter den Spalten in Zeile {{line}} ({{value}}) fehlt die Startzeit. Nenne eine Spalte „Beginn“ oder exportiere einen detaillierten Bericht statt einer Zusammenfassung.',
        noEndColumn:
            'Unter den Spalten in Zeile {{line}} ({{value}}) fehlt die Endzeit oder Dauer. Nenne eine Spalte „Ende“ oder „Dauer“.',
        unsupportedColumn:
            'Die Spalte „{{value}}“ in Zeile {{line}} könnte deine Stunden ändern, aber eine Zeile kann nur einen Beginn, ein Ende und eine Pause haben. Gib jedem Abschnitt eine eigene Zeile oder lösche die Spalte.',
        secondHeader:
            'In Zeile {{line}} beginnt eine zweite Tabelle mit anderen Spalten ({{value}}). Speichere jede Tabelle als eigene Datei.',
        noRows: 'Unter den Spaltennamen in Zeile {{line}} stehen keine Zeilen.',
        ambiguousYear:
            '„{{value}}“ in Zeile {{line}} könnte mit dem Jahr oder mit dem Tag beginnen. Speichere das Datum mit vierstelligem Jahr.',
    },
    utf8: {
        title: 'So speicherst du als UTF-8',
        excel: 'Excel',
        excelHint: 'Speichern unter, dann der Typ „CSV UTF-8“',
        libreOffice: 'LibreOffice',
        libreOfficeHint: 'Speichern unter, „Text CSV“, dann der Zeichensatz „Unicode (UTF-8)“',
        googleSheets: 'Google Tabellen',
        googleSheetsHint: 'Datei, Herunterladen, dann CSV',
    },
    dateOrder: {
        title: 'Tag oder Monat zuerst?',
        message:
            'Die Datei zeigt nicht, was zuerst steht. Was bedeutet „{{value}}“ in Zeile {{line}}?',
        dayFirst: 'Tag zuerst',
        monthFirst: 'Monat zuerst',
    },
    preview: {
        hoursIn_one: 'Stunden in {{formattedCount}} Eintrag',
        hoursIn_other: 'Stunden in {{formattedCount}} Einträgen',
        nothingNew: 'Nichts Neues zu importieren',
        skipped_one: '{{formattedCount}} Zeile wird übersprungen.',
        skipped_other: '{{formattedCount}} Zeilen werden übersprungen.',
        adjusted_one: '{{formattedCount}} Zeile solltest du prüfen.',
        adjusted_other: '{{formattedCount}} Zeilen solltest du prüfen.',
        seeBelow: 'Details stehen unten.',
        newActivities: 'Neue Tätigkeiten',
        moreActivities: 'und {{formattedCount}} weitere',
        unnamedRows: 'Zeilen ohne Tätigkeit kommen zu „{{name}}“.',
        ignoredColumns: 'Spalten, die nicht importiert werden: {{titles}}',
        import_one: '{{formattedCount}} Eintrag importieren',
        import_other: '{{formattedCount}} Einträge importieren',
    },
    groups: {
        unreadable: 'Übersprungen: nicht lesbar',
        notAllowed: 'Übersprungen: nicht zulässig',
        overlapping: 'Übersprungen: Überschneidung',
        alreadyThere: 'Übersprungen: schon vorhanden',
        warnings: 'Gut zu wissen',
    },
    line: 'Zeile {{line}}',
    rowErrors: {
        unclosedQuote: 'Ein Anführungszeichen wird nicht geschlossen: {{value}}',
        joinedByQuotes:
            'Einzelne Anführungszeichen verbinden sie mit anderen Zeilen. Entferne die Zeichen: {{value}}',
        tooManyCells:
            'Sie hat mehr Werte als Spalten. Setze einen Wert mit Komma oder Semikolon in Anführungszeichen: {{value}}',
        aboveHeader: 'Sie steht über den Spaltennamen. Verschiebe sie darunter.',
        breakRow: 'Sie ist als Pause gekennzeichnet, nicht als Arbeit.',
        noDate: 'Das Datum fehlt.',
        noStart: 'Die Startzeit fehlt.',
        noEnd: 'Sie beginnt um {{value}}, hat aber weder Ende noch Dauer.',
        inProgress: 'Der Eintrag lief noch und hat deshalb kein Ende.',
        invalidDate:
            '„{{value}}“ ist in dieser Datei kein gültiges Datum. Schreibe es wie 2026-04-14.',
        invalidTime: '„{{value}}“ ist keine gültige Uhrzeit. Schreibe sie wie 17:30.',
        decimalTime:
            '„{{value}}“ könnte Dezimalstunden oder Stunden und Minuten meinen. Schreibe es wie 8:30.',
        ambiguousMeridiem:
            '{{value}} könnte vormittags oder nachmittags sein. Ergänze AM und PM oder eine Dauer.',
        skippedWallTime:
            '{{value}} enthält eine Uhrzeit, die bei der Zeitumstellung übersprungen wurde. Korrigiere sie oder ergänze eine Dauer.',
        repeatedWallTime:
            '{{value}} enthält eine Uhrzeit, die es bei der Zeitumstellung zweimal gab. Ergänze ihren UTC-Versatz, etwa 02:30 UTC+2.',
        endBeforeStart: 'Bei {{value}} liegt das Ende vor dem Beginn.',
        zeroLength: '{{value}} hat keine Dauer.',
        invalidDuration: '„{{value}}“ ist keine gültige Dauer. Schreibe sie wie 1:30 oder 1,5.',
        ambiguousDurationUnit:
            '„{{value}}“ könnte Stunden oder Minuten meinen. Ergänze „(h)“ oder „(min)“ im Spaltennamen.',
        durationMismatch:
            'Uhrzeiten und Dauer passen nicht zusammen: {{value}}. Korrigiere sie oder ergänze eine Spalte „Pause“.',
        invalidBreak:
            'Die Pause „{{value}}“ ist nicht lesbar oder passt nicht zwischen Beginn und Ende.',
    },
    skipReasons: {
        alreadyStored: 'Diesen Eintrag hast du schon.',
        repeatsRow: 'Sie wiederholt Zeile {{otherLine}}.',
        overlapsEntry: 'Sie überschneidet sich mit deinem Eintrag vom {{otherStart}}.',
        overlapsRow: 'Sie überschneidet sich mit Zeile {{otherLine}}.',
        tooLong: 'Sie dauert länger als 24 Stunden. Teile sie auf mehrere Zeilen auf.',
        startInFuture: 'Sie beginnt in der Zukunft.',
    },
    warnings: {
        morningAssumed:
            '{{value}} wird als Uhrzeit am Morgen gelesen. Ist der Nachmittag gemeint, schreibe sie im 24-Stunden-Format.',
        totalsRow: 'Das ist eine Summenzeile und kein Eintrag.',
        nameShortened:
            '„{{value}}“ ist zu lang. Der Name wird gekürzt und erhält zur Unterscheidung ein Kürzel.',
        noteShortened: 'Die Notiz ist zu lang und wird am Ende gekürzt: {{value}}',
        breakCentered:
            'Die Pause ({{value}}) hat keine Uhrzeit und kommt deshalb in die Mitte, zwischen zwei Einträge.',
        durationRounded:
            'Die Dauer ({{value}}) weicht etwas von Beginn und Ende ab. Es gelten Beginn und Ende.',
    },
    result: {
        title_one: '{{formattedCount}} Eintrag importiert',
        title_other: '{{formattedCount}} Einträge importiert',
        message:
            'Importierte Stunden zählen in deinen Berichten und sind als manuell gekennzeichnet.',
    },
}
