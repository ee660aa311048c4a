import type { ReactElement } from 'react';
import { Image } from 'react-native';

const SIZE = 88;

export function Logo(): ReactElement {
  return (
    <Image
      aria-hidden
      alt=""
      source={require('@/assets/icon.png')}
      style={{ width: SIZE, height: SIZE, borderRadius: SIZE / 4 }}
    />
  );
}
