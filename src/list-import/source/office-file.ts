import { strFromU8, unzipSync } from 'fflate/browser';
import { ListRefusal, MEGABYTE, requireWithin } from '../refusal';

const GREATEST_DEFLATE_RATIO = 1032;

/** The text of one part of an xlsx or docx file, or undefined if it has no such part. */
export function officePart(bytes: Uint8Array, path: RegExp): string | undefined {
  let total = 0;
  try {
    // The first pass reads only the zip's directory. Each part is then held to its stated size, unless that is zero.
    unzipSync(bytes, {
      filter({ size, originalSize }) {
        total += originalSize || size * GREATEST_DEFLATE_RATIO;
        requireWithin('unpackedMegabytes', total / MEGABYTE);
        return false;
      },
    });
    const [part] = Object.values(unzipSync(bytes, { filter: ({ name }) => path.test(name) }));
    return part && strFromU8(part);
  } catch (error) {
    throw error instanceof ListRefusal ? error : new ListRefusal('damagedFile');
  }
}
