/** Network time in Unix seconds: the system clock plus every advance. It stands still while paused. */
export class Clock {
  offsetSeconds = 0;
  private pausedAtMs: number | undefined;

  get isPaused(): boolean {
    return this.pausedAtMs !== undefined;
  }

  getTime(): number {
    return Math.floor((this.pausedAtMs ?? Date.now()) / 1000) + this.offsetSeconds;
  }

  pause(): void {
    this.pausedAtMs ??= Date.now();
  }

  resume(): void {
    this.pausedAtMs = undefined;
  }
}
