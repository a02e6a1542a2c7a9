export interface Observer<Value> {
  next(value: Value): void;
  /** The subscription has ended when this is called. */
  error(error: Error): void;
}
