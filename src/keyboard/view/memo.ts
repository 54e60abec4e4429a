/** Caches one value for as long as its dependencies keep their identity, like React's `useMemo`. */
export class Memo<Value> {
  private entry: Readonly<{ value: Value; dependencies: readonly unknown[] }> | null = null;

  getValue(computeValue: () => Value, dependencies: readonly unknown[]): Value {
    const { entry } = this;
    if (entry?.dependencies.every((dependency, index) => dependency === dependencies[index])) {
      return entry.value;
    }
    const value = computeValue();
    this.entry = { value, dependencies };
    return value;
  }
}
