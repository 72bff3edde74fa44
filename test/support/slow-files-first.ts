import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SLOW = /\/(drill|cut-taps|release)\.test\.ts$/;
const rankOf = ({ moduleId }: TestSpecification) => (SLOW.test(moduleId) ? 0 : 1);

/** With no earlier timings, Vitest goes by size, and would end with one of these short files running alone. */
export class SlowFilesFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    return (await super.sort(files)).sort((a, b) => rankOf(a) - rankOf(b));
  }
}
