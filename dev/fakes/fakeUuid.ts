/** A random identifier in UUID format. The `uuid` package needs `crypto`, which `jsc` lacks. */
export function createFakeUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
