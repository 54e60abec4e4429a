import type { KeyLayout } from '../layout/keyLayout';
import type { Regions } from '../layout/regions';
import type { KeyboardGeometry } from './viewModel';

export function createGeometry({ keys }: KeyLayout, regions: Regions): KeyboardGeometry {
  const geometry = {
    height: regions.height,
    touchFrame: regions.keys,
    keyFrames: keys.map(({ frame }) => frame),
    spaceKeyIndex: keys.findIndex(({ key }) => key.kind === 'space'),
  };
  const keyIndex = keys.findIndex(({ key }) => key.kind === 'globe');
  if (keyIndex < 0) {
    return geometry;
  }
  const { cell } = keys[keyIndex];
  const touchFrame = { ...cell, height: regions.height - cell.y };
  return { ...geometry, globe: { keyIndex, touchFrame } };
}
