export interface Random {
    /** An integer from `minimum` to `maximum`, inclusive. */
    nextInteger(minimum: number, maximum: number): number
    /** A string in the format of a version 4 UUID. */
    nextId(): string
}

/** A Park–Miller generator: the same `seed` gives the same data on every run. */
export function createRandom(seed: number): Random {
    const modulus = 2 ** 31 - 1
    let state = seed

    function nextInteger(minimum: number, maximum: number): number {
        state = (state * 48_271) % modulus
        return minimum + Math.floor((state / modulus) * (maximum - minimum + 1))
    }

    return {
        nextInteger,
        nextId: () =>
            'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
                nextInteger(0, 15).toString(16),
            ),
    }
}
