import { Emitter } from './Emitter';

/** An immutable record that emits only when one of its fields changes. */
export class ObservableState<State extends object> {
  private readonly changed = new Emitter<State>();
  readonly onChanged = this.changed.subscribe;

  constructor(private state: State) {}

  get(): State {
    return this.state;
  }

  update(changes: Partial<State>): void {
    const keys = Object.keys(changes) as (keyof State)[];
    if (keys.every((key) => changes[key] === this.state[key])) return;
    this.state = { ...this.state, ...changes };
    this.changed.emit(this.state);
  }
}
