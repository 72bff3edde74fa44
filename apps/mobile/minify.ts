import terser from 'metro-minify-terser';

const LETTERS = 'etnroisaclupdfhmgvybxwkjqzETNROISACLUPDFHMGVYBXWKJQZ';

const nameAt = (index: number): string =>
  index < 0
    ? ''
    : LETTERS.charAt(index % LETTERS.length) + nameAt(Math.floor(index / LETTERS.length) - 1);

/**
 * Metro minifies each module apart, and Terser would choose other letters for the names in each.
 * With the same letters throughout, the bundle compresses a twentieth smaller. This cannot go in
 * `minifierConfig`, which loses its functions on the way to Metro's workers.
 */
const minify: typeof terser = ({ config, ...input }) =>
  terser({
    ...input,
    config: {
      ...config,
      ecma: 2020,
      mangle: { ...(config.mangle as object), nth_identifier: { get: nameAt } },
      output: { ...(config.output as object), ascii_only: false, quote_style: 2 },
    },
  });

export default minify;
