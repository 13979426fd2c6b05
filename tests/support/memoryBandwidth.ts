const PACKET_BYTES = 1400;

/** One bandwidth on the virtual clock. Transfers in both directions share it, a packet at a time. */
export class MemoryBandwidth {
  bitsPerSecond = Infinity;
  /** Counted only while the bandwidth is limited. */
  transferredBytes = 0;
  #busyUntil = 0;

  constructor(clock) {
    this.clock = clock;
  }

  get isLimited() {
    return this.bitsPerSecond < Infinity;
  }

  /** Resolves once `byteCount` bytes have crossed, or at the first packet at which `isOpen()` is false. */
  async transferBytes(byteCount, isOpen) {
    const { clock } = this;
    for (let offset = 0; offset < byteCount && this.isLimited && isOpen(); offset += PACKET_BYTES) {
      const packetBytes = Math.min(PACKET_BYTES, byteCount - offset);
      this.#busyUntil = Math.max(this.#busyUntil, clock.now) + (8000 * packetBytes) / this.bitsPerSecond;
      this.transferredBytes += packetBytes;
      await clock.waitFor(this.#busyUntil - clock.now);
    }
  }
}
