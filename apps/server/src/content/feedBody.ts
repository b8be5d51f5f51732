import { promisify } from 'node:util';
import { constants, crc32, gzip } from 'node:zlib';

const gzipAsync = promisify(gzip);
const LAST_STORED_BLOCK = 1;

const ending = (now: Date): Buffer => Buffer.from(`,"serverTime":"${now.toISOString()}"}`);

/**
 * A feed that is compressed once, yet ends with a fresh `serverTime` each time it is sent: the gzip stream is
 * left open, and each answer closes it with one stored block (RFC 1951, 3.2.4) and the trailer (RFC 1952).
 */
export class FeedBody {
  private constructor(
    private readonly json: Buffer,
    private readonly openGzip: Buffer,
    private readonly checksum: number,
  ) {}

  static async from(openJson: string): Promise<FeedBody> {
    const json = Buffer.from(openJson);
    return new FeedBody(json, await gzipAsync(json, { finishFlush: constants.Z_SYNC_FLUSH }), crc32(json));
  }

  get heldBytes(): number {
    return this.json.length + this.openGzip.length;
  }

  plain(now: Date): Buffer[] {
    return [this.json, ending(now)];
  }

  gzipped(now: Date): Buffer[] {
    const text = ending(now);
    const rest = Buffer.allocUnsafe(5 + text.length + 8);
    rest.writeUInt8(LAST_STORED_BLOCK, 0);
    rest.writeUInt16LE(text.length, 1);
    rest.writeUInt16LE(~text.length & 0xffff, 3);
    text.copy(rest, 5);
    rest.writeUInt32LE(crc32(text, this.checksum), rest.length - 8);
    rest.writeUInt32LE(this.json.length + text.length, rest.length - 4);
    return [this.openGzip, rest];
  }
}
