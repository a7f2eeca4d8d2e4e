import type { entryForm as english } from '../en/entryForm'
import type { Translation } from '../translation'

export const entryForm: Translation<typeof english> = {
    errors: {
        overlap: 'Überschneidet sich mit dem Eintrag um {{time}}',
        endNotAfterStart: 'Das Ende muss nach dem Beginn liegen',
        tooLong: 'Ein nachgetragener Eintrag darf höchstens 24 Stunden dauern',
        startInFuture: 'Der Beginn darf nicht in der Zukunft liegen',
    },
}
