// A scripted device, and the drivers that connect to it. Values are keyed by address.
import { createClosedError, type ConnectionError } from '../src/drivers/ConnectionError';
import type {
  BrowseNode,
  Driver,
  DriverFactory,
  DriverListener,
  DriverTag,
  RawValue,
  ReadBatch,
  ReadResult,
  WriteOptions,
  WriteOutcome,
} from '../src/drivers/driver';
import { performWrite } from '../src/drivers/performWrite';

export class FakeDevice {
  readonly values = new Map<string, RawValue>();
  /** Replaces the result for an address. */
  readonly results = new Map<string, ReadResult>();
  /** The outcomes of the next writes. After them, writes are Confirmed. */
  readonly writeOutcomes: WriteOutcome[] = [];
  readonly drivers: FakeDriver[] = [];
  /** The addresses of each scan that was sent. */
  readonly scans: string[][] = [];
  /** Each write that reached the socket. */
  readonly writes: [address: string, value: RawValue][] = [];
  nodes: BrowseNode[] = [];
  connectError: ConnectionError | null = null;
  /** While true, requests stay unanswered until respond() or resume(). */
  isPaused = false;

  readonly createDriver: DriverFactory = (_connection, listener) => {
    const driver = new FakeDriver(this, listener);
    this.drivers.push(driver);
    return driver;
  };

  get openSocketCount(): number {
    return this.drivers.filter(({ isClosed }) => !isClosed).length;
  }

  /** Answers the outstanding request of each socket. */
  respond(): void {
    this.drivers.forEach((driver) => driver.respond());
  }

  resume(): void {
    this.isPaused = false;
    this.respond();
  }

  dropConnections(error = createClosedError()): void {
    this.drivers.forEach((driver) => driver.fail(error));
  }
}

interface Request {
  rank: number;
  /** Returns false if the request is blocked. */
  send(): boolean;
  respond(): void;
  reject(error: ConnectionError): void;
}

/** Like a real driver, it has one request outstanding and sends writes ahead of reads. */
export class FakeDriver implements Driver {
  isClosed = false;
  private outstandingRequest: Request | undefined;
  private readonly waitingRequests: Request[] = [];

  constructor(
    private readonly device: FakeDevice,
    private readonly listener: DriverListener,
  ) {}

  async connect(): Promise<void> {
    if (this.device.connectError) throw this.device.connectError;
  }

  readBatch(tags: readonly DriverTag[]): Promise<ReadBatch> {
    const { scans, results, values } = this.device;
    const read = ({ address, dataType }: DriverTag): ReadResult =>
      results.get(address) ?? {
        quality: 'Good',
        value: values.get(address) ?? (dataType === 'Bool' ? false : 0),
      };
    return new Promise((resolve, reject) => {
      let batch: ReadBatch;
      const send = (): boolean => {
        scans.push(tags.map(({ address }) => address));
        batch = { results: new Map(tags.map((tag) => [tag.id, read(tag)])), requestCount: 1 };
        return true;
      };
      this.enqueue({ rank: 2, send, respond: () => resolve(batch), reject });
    });
  }

  write({ address }: DriverTag, value: RawValue, options?: WriteOptions): Promise<WriteOutcome> {
    const { writes, writeOutcomes, values } = this.device;
    return performWrite(
      options,
      ({ getBlockReason, onSent, isUrgent }) =>
        new Promise((resolve, reject) => {
          const send = (): boolean => {
            const reason = getBlockReason?.();
            if (reason) {
              resolve({ result: 'Refused', reason });
              return false;
            }
            writes.push([address, value]);
            onSent?.();
            return true;
          };
          const respond = (): void => {
            const outcome = writeOutcomes.shift() ?? { result: 'Confirmed' };
            if (outcome.result === 'Confirmed') values.set(address, value);
            resolve(outcome);
          };
          this.enqueue({ rank: isUrgent ? 0 : 1, send, respond, reject });
        }),
    );
  }

  async browse(): Promise<BrowseNode[]> {
    return this.device.nodes;
  }

  async close(): Promise<void> {
    this.rejectRequests(createClosedError());
  }

  fail(error: ConnectionError): void {
    if (this.isClosed) return;
    this.rejectRequests(error);
    this.listener.onFailure(error);
  }

  respond(): void {
    this.outstandingRequest?.respond();
    this.outstandingRequest = undefined;
    this.sendNextRequest();
  }

  private enqueue(request: Request): void {
    if (this.isClosed) return request.reject(createClosedError());
    this.waitingRequests.push(request);
    this.waitingRequests.sort((left, right) => left.rank - right.rank);
    this.sendNextRequest();
  }

  private sendNextRequest(): void {
    while (!this.outstandingRequest && this.waitingRequests.length > 0) {
      const request = this.waitingRequests.shift()!;
      if (!request.send()) continue;
      if (this.device.isPaused) this.outstandingRequest = request;
      else request.respond();
    }
  }

  private rejectRequests(error: ConnectionError): void {
    this.isClosed = true;
    this.outstandingRequest?.reject(error);
    this.outstandingRequest = undefined;
    this.waitingRequests.splice(0).forEach((request) => request.reject(error));
  }
}
