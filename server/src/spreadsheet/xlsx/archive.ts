import { posix } from 'node:path';
import { promisify } from 'node:util';
import { SPREADSHEET_LIMITS } from '@showroom/domain/api/spreadsheet';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import type { Progress } from '../pace';
import { refuse } from '../problems';

type Attributes = Record<string, string | undefined>;

/** Element names come without their namespace prefix. */
export interface Visitor {
  open(element: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(element: string): void;
}

const MOST_PARTS = 10_000;
const MOST_DEPTH = 64;
const LONGEST_TAG = 200;

const unprefixed = (name: string) => name.slice(name.indexOf(':') + 1);

/** The XML parts of an XLSX file, read as streams: a large sheet is never in memory whole. */
export class Archive {
  private unpacked = 0;
  private readonly opened = new Set<string>();

  private constructor(
    private readonly zip: yauzl.ZipFile,
    private readonly parts: Map<string, yauzl.Entry>,
  ) {}

  static async open(bytes: Buffer): Promise<Archive> {
    const zip = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(bytes);
    if (zip.entryCount > MOST_PARTS) refuse({ kind: 'unpacksTooLarge' });
    const parts = new Map<string, yauzl.Entry>();
    zip.on('entry', (entry: yauzl.Entry) => parts.set(entry.fileName, entry));
    await new Promise((resolve, reject) => zip.on('end', resolve).on('error', reject));
    return new Archive(zip, parts);
  }

  /** yauzl fails a part that outgrows the size it declares, so the declared size can be trusted. */
  sizeOf(path: string): number {
    return this.parts.get(path)?.uncompressedSize ?? 0;
  }

  private async bytesOf(path: string): Promise<AsyncIterable<Buffer>> {
    const entry = this.parts.get(path) ?? refuse({ kind: 'notASheet' });
    if (!this.opened.has(path)) this.unpacked += entry.uncompressedSize;
    if (this.unpacked > SPREADSHEET_LIMITS.unpackedBytes) refuse({ kind: 'unpacksTooLarge' });
    this.opened.add(path);
    return promisify(this.zip.openReadStream.bind(this.zip))(entry);
  }

  /** Matches of a pattern that lies within one short tag of ASCII. */
  async *tagsMatching(path: string, pattern: RegExp): AsyncGenerator<RegExpMatchArray> {
    let unfinished = '';
    for await (const chunk of await this.bytesOf(path)) {
      const text = unfinished + chunk.toString('latin1');
      const end = text.lastIndexOf('>') + 1;
      yield* text.slice(0, end).matchAll(pattern);
      unfinished = text.slice(end).slice(-LONGEST_TAG);
    }
  }

  async visit(path: string, visitor: Visitor, progress?: Progress): Promise<void> {
    const parser = new SaxesParser<{ xmlns: false; position: false }>({
      xmlns: false,
      position: false,
    });
    let depth = 0;
    parser.on('opentag', ({ name, attributes }) => {
      if (++depth > MOST_DEPTH) refuse({ kind: 'notASheet' });
      visitor.open(unprefixed(name), attributes);
    });
    parser.on('text', (text) => visitor.text?.(text));
    parser.on('cdata', (text) => visitor.text?.(text));
    parser.on('closetag', ({ name }) => {
      depth--;
      visitor.close?.(unprefixed(name));
    });

    const decoder = new TextDecoder();
    let done = 0;
    for await (const chunk of await this.bytesOf(path)) {
      parser.write(decoder.decode(chunk, { stream: true }));
      progress?.((done += chunk.length) / this.sizeOf(path));
    }
    parser.close();
  }

  /** The parts that a part points to, or with no path those of the file itself. */
  async linksOf(path = '') {
    const { dir, base } = posix.parse(path);
    const links: { id?: string; type: string; path: string }[] = [];
    await this.visit(posix.join(dir, '_rels', `${base}.rels`), {
      open(_element, { Id: id, Type: type, Target: target }) {
        if (!type || !target) return;
        const linked = posix.resolve('/', dir, target).slice(1);
        links.push({ id, type: posix.basename(type), path: linked });
      },
    });
    return links;
  }
}
