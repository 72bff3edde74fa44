import { glob, readFile } from 'node:fs/promises';
import { OperatorError } from '../apps/server/src/platform/operator-error.ts';

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

const sourcesOf = ({ sources = [], sections = [] }: SourceMap): string[] => [
  ...sources,
  ...sections.flatMap(({ map }) => sourcesOf(map)),
];

/** Reads from its source maps what went into a build, and counts our files. Tooling among them fails it. */
export async function checkBundledSources(folder: string): Promise<number> {
  const sources = new Set<string>();
  for await (const file of glob(`${folder}/**/*.map`)) {
    const map = JSON.parse(await readFile(file, 'utf8')) as SourceMap;
    for (const source of sourcesOf(map))
      sources.add(source.replace(process.cwd(), '').replace(/^[./]+/, ''));
  }

  const tooling = [...sources].filter((source) => /^(dev|test|bench)\//.test(source));
  if (tooling.length > 0)
    throw new OperatorError(`${folder} holds development code: ${tooling.join(', ')}`);
  const own = [...sources].filter((source) => /^(apps|packages)\//.test(source));
  if (own.length === 0)
    throw new OperatorError(
      `${folder} has no source map that names our code, so it cannot be checked.`,
    );
  return own.length;
}
