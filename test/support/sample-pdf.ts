/** One page with a blue box. Readers rebuild the cross-reference table that it lacks. */
export const SAMPLE_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 300 200]/Contents 4 0 R>> endobj
4 0 obj <</Length 30>> stream
0 0.2 0.4 rg 40 40 220 120 re f
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`);
