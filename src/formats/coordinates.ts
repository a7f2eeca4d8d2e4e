/** Five decimals are about one meter. The decimal point is the same in every language so that map apps accept the text. */
export function formatCoordinates(latitude: number, longitude: number): string {
    return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`
}
