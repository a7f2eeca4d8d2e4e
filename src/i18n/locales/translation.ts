/** The keys of the English resource `Source`, so that a missing or extra key is a type error. */
export type Translation<Source> = {
    [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>
}
