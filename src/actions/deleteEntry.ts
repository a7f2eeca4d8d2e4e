import type { ActionContext } from './context'

export async function deleteEntry({ repository }: ActionContext, id: string): Promise<void> {
    await repository.runTransaction((transaction) => transaction.entries.delete(id))
}
