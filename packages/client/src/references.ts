/** A reference within a sentence, as in `R-10000001` and `RP-6C3R-HXX4`. */
export const REFERENCE = /\b([A-Z]{1,2}(?:-[A-Z\d]{4,})+)\b/g;
