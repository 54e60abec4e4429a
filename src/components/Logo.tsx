import type { ReactElement } from 'react';
import { Image } from 'react-native';

import logoImage from '../../assets/splash-icon.png';

export function Logo({ size }: Readonly<{ size: number }>): ReactElement {
  return (
    <Image
      source={logoImage}
      style={{ width: size, height: size }}
      accessibilityIgnoresInvertColors
    />
  );
}
