// Reads a PLC's tags with a cached plan, and decodes them.
import { isNumericType } from '../../domain/dataType';
import type { Message } from '../../domain/message';
import { concatBytes } from '../binary/ByteWriter';
import { areBytesEqual, decodeLatin1, decodeNumber, getBit } from '../binary/valueCodec';
import type { DriverTag, ReadBatch, ReadResult } from '../driver';
import { groupByScaleFactor } from '../groupByScaleFactor';
import { locateValue, STRING_HEADER_LENGTH, type S7Location } from './address';
import { getMaxItemLength, planReads, type ReadRequest, type Span } from './planReads';
import { RangeReader, type SpanResult } from './RangeReader';
import type { S7Session } from './S7Session';
import { decodeStringHeader } from './stringValue';

/** Characters read beyond a text's length, so that a slightly longer one needs no second read. */
const SPARE_CHARACTER_COUNT = 8;
const PRESENCE_CHECK: Span = { area: 'M', dbNumber: 0, start: 0, count: 1 };

interface TagSpan extends S7Location, Span {
  tag: DriverTag;
}

interface Layout {
  tags: readonly DriverTag[];
  spans: TagSpan[];
  invalidReasons: Map<string, Message>;
  /** Null after a span has changed. */
  requests: ReadRequest<TagSpan>[] | null;
}

function createLayout(tags: readonly DriverTag[]): Layout {
  const layout: Layout = { tags, spans: [], invalidReasons: new Map(), requests: null };
  for (const tag of tags) {
    const location = locateValue(tag.address, tag.dataType);
    if ('key' in location) layout.invalidReasons.set(tag.id, location);
    else layout.spans.push({ ...location, tag });
  }
  return layout;
}

/** Returns null for a text that is longer than what was read of it. */
function decodeSpan({ tag, bitIndex }: TagSpan, bytes: SpanResult): ReadResult | null {
  if ('key' in bytes) return { quality: 'Bad', reason: bytes };
  if (isNumericType(tag.dataType)) {
    return { quality: 'Good', value: decodeNumber(bytes, 0, tag.dataType, 'big') };
  }
  if (tag.dataType === 'Bool') return { quality: 'Good', value: getBit(bytes, bitIndex) };
  const header = decodeStringHeader(bytes);
  if (!header) return { quality: 'Bad', reason: { key: 's7.notAString' } };
  const end = STRING_HEADER_LENGTH + header.length;
  if (end > bytes.length) return null;
  const value = decodeLatin1(bytes.subarray(STRING_HEADER_LENGTH, end));
  return { quality: 'Good', value, maxTextLength: header.capacity };
}

export class Scanner {
  private layout = createLayout([]);

  constructor(private readonly session: S7Session) {}

  async scan(tags: readonly DriverTag[]): Promise<ReadBatch> {
    if (this.layout.tags !== tags) this.layout = createLayout(tags);
    const { layout, session } = this;
    const reader = new RangeReader(session);
    layout.requests ??= planReads(
      groupByScaleFactor(layout.spans, ({ tag }) => [tag]),
      session.pduSize,
    );
    if (layout.spans.length > 0) await reader.readPlan(layout.requests);
    else await reader.readSpans([PRESENCE_CHECK]);

    const results = new Map<string, ReadResult>();
    for (const [id, reason] of layout.invalidReasons) results.set(id, { quality: 'Bad', reason });
    const incompleteSpans: TagSpan[] = [];
    for (const span of layout.spans) {
      const result = decodeSpan(span, reader.getResult(span));
      if (result) results.set(span.tag.id, result);
      else incompleteSpans.push(span);
    }

    const textReads = incompleteSpans.map((span) => this.planTextRead(span, reader));
    await reader.readSpans(textReads.flatMap(({ spans }) => spans));
    for (const { span, collectBytes } of textReads) {
      const result = decodeSpan(span, collectBytes());
      results.set(span.tag.id, result ?? { quality: 'Bad', reason: { key: 's7.textChanged' } });
    }

    for (const span of reader.spansToIsolate) span.isIsolated = true;
    if (reader.spansToIsolate.length > 0) layout.requests = null;
    return { results, requestCount: reader.requestCount };
  }

  /** Plans the second read of a text whose length is now known. */
  private planTextRead(
    span: TagSpan,
    reader: RangeReader,
  ): { span: TagSpan; spans: Span[]; collectBytes: () => SpanResult } {
    const headerBytes = (reader.getResult(span) as Uint8Array).subarray(0, STRING_HEADER_LENGTH);
    const { capacity, length } = decodeStringHeader(headerBytes)!;
    const maxItemLength = getMaxItemLength(this.session.pduSize);
    if (STRING_HEADER_LENGTH + length <= maxItemLength) {
      // From now on, header and characters arrive in one item of the scan's first round.
      const characterCount = Math.min(capacity, length + SPARE_CHARACTER_COUNT);
      span.count = Math.min(STRING_HEADER_LENGTH + characterCount, maxItemLength);
      this.layout.requests = null;
      return { span, spans: [span], collectBytes: () => reader.getResult(span) };
    }

    const header: Span = { ...span, count: STRING_HEADER_LENGTH, isIsolated: true };
    const spans = [header];
    for (let offset = 0; offset < length; offset += maxItemLength) {
      const start = span.start + STRING_HEADER_LENGTH + offset;
      spans.push({ ...header, start, count: Math.min(maxItemLength, length - offset) });
    }
    const collectBytes = (): SpanResult => {
      const parts = spans.map((part) => reader.getResult(part));
      const refusal = parts.find((part) => 'key' in part);
      if (refusal) return refusal;
      const isSameHeader = areBytesEqual(parts[0] as Uint8Array, headerBytes);
      return isSameHeader ? concatBytes(parts as Uint8Array[]) : { key: 's7.textChanged' };
    };
    return { span, spans, collectBytes };
  }
}
