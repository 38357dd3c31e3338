/** A typed array that grows as values are appended. */
export class NumberList<Values extends Int32Array | Float64Array> {
  length = 0;
  private values: Values;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(1024);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const values = new this.ArrayType(Math.ceil(this.length * 1.5));
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  toArray(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}
