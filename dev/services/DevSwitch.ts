import { Emitter } from '@/sync/Emitter';

/** A boolean that the dev panel and the browser tests set, and a stand-in reads. */
export class DevSwitch {
  private readonly emitter = new Emitter<boolean>();
  readonly subscribeToValue = this.emitter.addListener;

  constructor(private value: boolean) {}

  readonly getValue = (): boolean => this.value;

  readonly setValue = (value: boolean): void => {
    this.value = value;
    this.emitter.emitEvent(value);
  };
}
