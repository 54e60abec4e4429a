import type { KeyboardViewModel, ViewUpdate } from './viewModel';

/** The sections of `next` that are not the same objects in `previous`, or null if there are none. */
export function diffViewModels(
  previous: KeyboardViewModel | null,
  next: KeyboardViewModel,
): ViewUpdate | null {
  const sectionNames = Object.keys(next) as (keyof KeyboardViewModel)[];
  const changedNames = sectionNames.filter((name) => next[name] !== previous?.[name]);
  if (changedNames.length === 0) {
    return null;
  }
  return Object.fromEntries(changedNames.map((name) => [name, next[name]]));
}
