// The requests of one socket: ordering, the outstanding limit, timeouts and response matching.
import type { CancelTimer, Clock } from '../domain/clock';
import { ReasonError } from '../domain/message';
import { createTimeoutError, toConnectionError, type ConnectionError } from './ConnectionError';
import { DEFAULT_TIMEOUT_MS, type WriteOptions } from './driver';

export interface RequestOptions {
  /** Sends the request and returns the id of its response. Ids are thus assigned in wire order. */
  send(): number;
  /** Marks a request that changes the device. It goes ahead of reads. */
  write?: WriteOptions;
  /** Marks a read that a write depends on, or a session request. It also goes ahead of reads. */
  isPriority?: boolean;
  timeoutMs?: number;
}

interface Entry<Response> {
  options: RequestOptions;
  resolve(response: Response): void;
  reject(error: Error): void;
}

export type PriorityOptions = Pick<RequestOptions, 'write' | 'isPriority'>;

function getRank({ write, isPriority }: PriorityOptions): number {
  if (write?.isUrgent) return 0;
  return write || isPriority ? 1 : 2;
}

/** Keeps entries in sending order: releases, writes, reads, each first in first out. */
export function insertByPriority<Item extends { options: PriorityOptions }>(
  entries: Item[],
  entry: Item,
): void {
  const rank = getRank(entry.options);
  let index = entries.length;
  while (index > 0 && getRank(entries[index - 1]!.options) > rank) index -= 1;
  entries.splice(index, 0, entry);
}

export class RequestQueue<Response> {
  maxOutstandingCount = 1;
  private readonly waitingEntries: Entry<Response>[] = [];
  private readonly outstandingEntries = new Map<
    number,
    Entry<Response> & { cancelTimer: CancelTimer }
  >();
  private failure: ConnectionError | null = null;

  constructor(
    private readonly clock: Clock,
    /** A request timed out or could not be sent. The owner closes the socket. */
    private readonly onFailure: (error: ConnectionError) => void,
  ) {}

  /** Rejects with a ConnectionError, or with a ReasonError if getBlockReason refuses a write. */
  enqueue(options: RequestOptions): Promise<Response> {
    if (this.failure) return Promise.reject(this.failure);
    return new Promise((resolve, reject) => {
      insertByPriority(this.waitingEntries, { options, resolve, reject });
      this.sendWaitingRequests();
    });
  }

  /** Delivers a response. One with an unknown id, such as a late one, is discarded. */
  resolve(id: number, response: Response): void {
    const entry = this.outstandingEntries.get(id);
    if (!entry) return;
    this.outstandingEntries.delete(id);
    entry.cancelTimer();
    entry.resolve(response);
    this.sendWaitingRequests();
  }

  /** Rejects every request, present and future, so that no write outlives its socket. */
  rejectAll(error: ConnectionError): void {
    this.failure ??= error;
    for (const entry of this.outstandingEntries.values()) {
      entry.cancelTimer();
      entry.reject(error);
    }
    this.outstandingEntries.clear();
    for (const entry of this.waitingEntries.splice(0)) entry.reject(error);
  }

  private sendWaitingRequests(): void {
    while (this.outstandingEntries.size < this.maxOutstandingCount) {
      const entry = this.waitingEntries.shift();
      if (!entry) return;
      const blockReason = entry.options.write?.getBlockReason?.();
      if (blockReason) entry.reject(new ReasonError('write blocked before sending', blockReason));
      else this.send(entry);
    }
  }

  private send(entry: Entry<Response>): void {
    const { send, write, timeoutMs = DEFAULT_TIMEOUT_MS } = entry.options;
    let id: number;
    try {
      id = send();
    } catch (cause) {
      const error = toConnectionError(cause);
      entry.reject(error);
      this.fail(error);
      return;
    }
    const cancelTimer = this.clock.setTimer(timeoutMs, () =>
      this.fail(createTimeoutError(timeoutMs)),
    );
    this.outstandingEntries.set(id, { ...entry, cancelTimer });
    write?.onSent?.();
    // The owner may have closed the queue from inside send().
    if (this.failure) this.rejectAll(this.failure);
  }

  private fail(error: ConnectionError): void {
    this.rejectAll(error);
    this.onFailure(error);
  }
}
