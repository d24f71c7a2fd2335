import { Dimensions, type StyleProp, type TextStyle } from 'react-native';
import { createStore, useStore } from '@/services/store';

const textScale = createStore(Dimensions.get('window').fontScale);
Dimensions.addEventListener('change', ({ window }) => textScale.set(window.fontScale));

/** How many times its usual size the person has asked text to be. */
export function useTextScale(): number {
  return useStore(textScale);
}

/** A phone enlarges text by itself. */
export function atTextScale(style: StyleProp<TextStyle>, _maxScale: number): StyleProp<TextStyle> {
  return style;
}
