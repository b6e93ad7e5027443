// Executes planned reads, and finds out which spans the PLC refuses.
import type { Message } from '../../domain/message';
import { ConnectionError } from '../ConnectionError';
import { decodeRead, encodeRead, type ItemResult, type S7Response } from './codec';
import {
  ACCESS_NOT_PERMITTED,
  describeHeaderError,
  describeItemError,
  NO_SUCH_DATA_BLOCK,
} from './errorReasons';
import { planReads, type ReadItem, type ReadRequest, type Span } from './planReads';
import type { S7Session } from './S7Session';

/** A span's bytes, or why the PLC refused them. */
export type SpanResult = Uint8Array | Message;

/** Returns the item results, or the reason for which the whole request was refused. */
function decodeItems(response: S7Response, request: ReadRequest<Span>): ItemResult[] | Message {
  const { errorCode } = response;
  if (errorCode === 0) {
    const byteCounts = request.map(({ count }) => count);
    return decodeRead(response, byteCounts);
  }
  const reason = describeHeaderError(errorCode);
  if (errorCode !== ACCESS_NOT_PERMITTED) return reason;
  throw new ConnectionError('session', 'the CPU does not permit PUT/GET access', reason);
}

/** Serves one scan, or one read before a write. */
export class RangeReader {
  requestCount = 0;
  /** Spans that should no longer be merged with their neighbors. */
  readonly spansToIsolate: Span[] = [];
  private readonly results = new Map<Span, SpanResult>();

  constructor(
    private readonly session: S7Session,
    private readonly isPriority = false,
  ) {}

  /** The latest result of a span that was read. */
  getResult(span: Span): SpanResult {
    return this.results.get(span)!;
  }

  readSpans(spans: readonly Span[]): Promise<void> {
    const groups = spans.map((span) => [span]);
    return this.readPlan(planReads(groups, this.session.pduSize));
  }

  /** Queues all requests at once; the session keeps the negotiated number of them outstanding. */
  async readPlan(requests: readonly ReadRequest<Span>[]): Promise<void> {
    const refusedItems = await Promise.all(requests.map((request) => this.execute(request)));
    await this.readSeparately(refusedItems.flat());
  }

  /** Returns the refused items of several spans, some of which may be readable. */
  private async execute(request: ReadRequest<Span>): Promise<ReadItem<Span>[]> {
    this.requestCount += 1;
    const itemResults = await this.session.request(
      encodeRead(request),
      (response) => decodeItems(response, request),
      { isPriority: this.isPriority },
    );
    return request.filter((item, index) => {
      const result = Array.isArray(itemResults) ? itemResults[index]! : itemResults;
      for (const span of item.spans) {
        const offset = span.start - item.start;
        if (typeof result === 'number') this.results.set(span, describeItemError(result));
        else if ('key' in result) this.results.set(span, result);
        else this.results.set(span, result.subarray(offset, offset + span.count));
      }
      return typeof result === 'number' && result !== NO_SUCH_DATA_BLOCK && item.spans.length > 1;
    });
  }

  private async readSeparately(items: readonly ReadItem<Span>[]): Promise<void> {
    if (items.length === 0) return;
    const spans = items.flatMap((item) => item.spans);
    const copies = spans.map((span) => ({ ...span, isIsolated: true }));
    await this.readSpans(copies);
    spans.forEach((span, index) => this.results.set(span, this.getResult(copies[index]!)));
    for (const item of items) {
      const refusedSpans = item.spans.filter((span) => 'key' in this.getResult(span));
      // If every span is readable alone, the fault lies in a gap.
      this.spansToIsolate.push(...(refusedSpans.length > 0 ? refusedSpans : item.spans));
    }
  }
}
